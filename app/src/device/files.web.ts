import { MINUTE } from '@learning/core/rules/time';
import { fetchFile } from '../services/fileReply';
import type { ServerFile } from '../services/files';

let printFrame: HTMLIFrameElement | undefined;

async function download({ url, name, type }: ServerFile): Promise<File> {
  const blob = await fetchFile(url, async (address, headers) => {
    const reply = await fetch(address, { headers });
    const content = await reply.blob();
    const headerNames: string[] = [];
    reply.headers.forEach((_, header) => headerNames.push(header));
    return {
      status: reply.status,
      headerNames,
      json: async () => JSON.parse(await content.text()),
      content,
    };
  });
  return new File([blob], name, { type });
}

function briefUrl(blob: Blob): string {
  const url = URL.createObjectURL(blob);
  setTimeout(() => URL.revokeObjectURL(url), MINUTE);
  return url;
}

function save(file: File): void {
  Object.assign(document.createElement('a'), { href: briefUrl(file), download: file.name }).click();
}

/** The frame stays until the next print, since some browsers return before the dialog closes. */
async function print(attributes: Record<string, string>): Promise<void> {
  printFrame?.remove();
  const frame = document.createElement('iframe');
  printFrame = frame;
  for (const [name, value] of Object.entries({
    ...attributes,
    title: 'Print',
    'aria-hidden': 'true',
    tabindex: '-1',
  })) {
    frame.setAttribute(name, value);
  }
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  await new Promise(resolve => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export async function saveFile(file: ServerFile): Promise<boolean> {
  save(await download(file));
  return true;
}

export async function shareFile(file: ServerFile): Promise<void> {
  const content = await download(file);
  const data = { files: [content] };
  if (!navigator.canShare?.(data)) return save(content);
  await navigator
    .share(data)
    .catch((error: DOMException) => error.name !== 'AbortError' && save(content));
}

/** Another person's file is saved, never shown, since a page in it would run with this site's rights. */
export const openFile = async (file: ServerFile): Promise<void> => save(await download(file));

export async function printFile(file: ServerFile): Promise<void> {
  const pdf = await download({ ...file, type: 'application/pdf' });
  return navigator.pdfViewerEnabled ? print({ src: briefUrl(pdf) }) : save(pdf);
}

export const printHtml = (html: string): Promise<void> =>
  print({ srcdoc: html, sandbox: 'allow-same-origin allow-modals' });

/** A browser makes PDFs in its print dialog, and names them after the page's title. */
export async function exportPdf(html: string, name: string): Promise<void> {
  const { title } = document;
  document.title = name.replace(/\.pdf$/, '');
  await printHtml(html).finally(() => {
    document.title = title;
  });
}

export async function forgetFiles(): Promise<void> {
  printFrame?.remove();
}
