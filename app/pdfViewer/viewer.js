/* global window, document, atob, IntersectionObserver */
// Draws a PDF with pdf.js, in a phone's web view and in a browser's frame alike. It says 'ready', is
// sent `{ url }`, or base64 `{ part }`s and then `{}`, and says 'failed' if the file cannot be shown.
import { getDocument, TextLayer } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Loaded into the page, since a web view's inline page has no address to start a worker from.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import page from './page.html';

const ZOOMS = [1, 1.5, 2, 3];
const GUTTER = 24;
const MAX_FITTED_WIDTH = 900;
const MAX_CANVAS_WIDTH = 2600;

const host = window.ReactNativeWebView;
const tell = message =>
  host ? host.postMessage(message) : window.parent.postMessage(message, window.location.origin);
const element = id => document.getElementById(id);

async function draw(sheet, pdfPage, width) {
  const natural = pdfPage.getViewport({ scale: 1 });
  const viewport = pdfPage.getViewport({
    scale: Math.min(width * window.devicePixelRatio, MAX_CANVAS_WIDTH) / natural.width,
  });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
  });
  const words = Object.assign(document.createElement('div'), { className: 'words' });
  sheet.style.aspectRatio = `${natural.width} / ${natural.height}`;
  sheet.style.setProperty('--total-scale-factor', width / natural.width);
  sheet.replaceChildren(canvas, words);
  await pdfPage.render({ canvas, viewport }).promise;
  // Invisible text over the picture, for selecting and for screen readers.
  await new TextLayer({
    textContentSource: pdfPage.streamTextContent(),
    container: words,
    viewport: natural,
  }).render();
}

async function show(source) {
  const pdf = await getDocument({
    ...source,
    isEvalSupported: false,
    useWasm: false,
    disableRange: true,
  }).promise;
  const first = (await pdf.getPage(1)).getViewport({ scale: 1 });
  const root = element('pages');
  const sheets = Array.from({ length: pdf.numPages }, () => document.createElement('section'));
  sheets.forEach(sheet => (sheet.style.aspectRatio = `${first.width} / ${first.height}`));
  root.replaceChildren(...sheets);
  let zoom = 0;
  let width;

  // Only the pages near the screen hold a picture, so a long file takes little memory.
  const nearby = new IntersectionObserver(
    changes =>
      changes.forEach(({ target, isIntersecting }) =>
        isIntersecting
          ? pdf
              .getPage(sheets.indexOf(target) + 1)
              .then(pdfPage => draw(target, pdfPage, width))
              .catch(() => tell('failed'))
          : target.replaceChildren(),
      ),
    { root, rootMargin: '100% 0px' },
  );

  function showPlace() {
    const read = root.scrollTop / Math.max(1, root.scrollHeight - root.clientHeight);
    element('place').textContent =
      `Page ${1 + Math.round(read * (sheets.length - 1))} of ${sheets.length}`;
  }

  function layOut(step = 0) {
    zoom += step;
    const wanted = Math.min(root.clientWidth - GUTTER, MAX_FITTED_WIDTH) * ZOOMS[zoom];
    if (wanted === width || wanted <= 0) return;
    const place = root.scrollTop / root.scrollHeight;
    width = wanted;
    nearby.disconnect();
    for (const sheet of sheets) {
      sheet.style.width = `${width}px`;
      nearby.observe(sheet);
    }
    root.scrollTop = place * root.scrollHeight;
    element('out').disabled = zoom === 0;
    element('in').disabled = zoom === ZOOMS.length - 1;
    showPlace();
  }

  root.onscroll = showPlace;
  window.onresize = () => layOut();
  element('in').onclick = () => layOut(1);
  element('out').onclick = () => layOut(-1);
  layOut();
}

const parts = [];

function receive({ data, origin }) {
  if (!host && origin !== window.location.origin) return;
  const { url, part } = JSON.parse(data);
  if (part) {
    parts.push(atob(part));
  } else {
    show(url ? { url } : { data: parts.splice(0).join('') }).catch(() => tell('failed'));
  }
}

document.body.insertAdjacentHTML('beforeend', page);
// Android's web view sends messages to the document, and the others to the window.
window.addEventListener('message', receive, true);
tell('ready');
