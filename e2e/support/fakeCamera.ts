import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll } from 'vitest';

const [WIDTH, HEIGHT] = [640, 480];

/** A camera for Chromium that films a still image. It reads the file each time it is opened. */
export async function fakeCamera() {
  const folder = await mkdtemp(join(tmpdir(), 'learning-camera-'));
  afterAll(() => rm(folder, { recursive: true }));
  const file = join(folder, 'camera.y4m');
  return {
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`],
    async pointAt(image) {
      const brightness = await sharp(image)
        .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
        .extractChannel(0)
        .raw()
        .toBuffer();
      const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
      const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
      await writeFile(file, Buffer.concat([Buffer.from(header), brightness, noColour]));
    },
  };
}
