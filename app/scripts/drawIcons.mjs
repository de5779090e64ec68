// Draws the app's icons into assets/. Run `npm run prebuild:native` afterwards.
import { Buffer } from 'node:buffer';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const NAVY = '#1a237e';

/** A mortarboard, on a square of 100 around the origin. */
const mark = accent =>
  `
  <path d="M0-36 43-16 0 4-43-16Z" fill="#fff" stroke="#fff" stroke-width="4" stroke-linejoin="round"/>
  <path d="M-26 1 0 13 26 1V16C16 27-16 27-26 16Z" fill="#fff" stroke="#fff" stroke-width="2" stroke-linejoin="round"/>
  <path d="M39-14V14" stroke="${accent}" stroke-width="4" stroke-linecap="round"/>
  <circle cx="39" cy="18" r="5.5" fill="${accent}"/>`.trim();

async function draw(name, { size, scale, accent = '#fbbf24', ground }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">
    <g transform="scale(${scale}) translate(0 5)">${mark(accent)}</g></svg>`;
  const image = sharp(Buffer.from(svg));
  await (ground ? image.flatten({ background: ground }) : image).toFile(
    fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)),
  );
}

await draw('icon', { size: 1024, scale: 0.72, ground: NAVY });
// Android crops an adaptive icon to its middle, and tints a notification's icon.
await draw('adaptive-icon', { size: 1024, scale: 0.52 });
await draw('notification-icon', { size: 96, scale: 1, accent: '#fff' });
