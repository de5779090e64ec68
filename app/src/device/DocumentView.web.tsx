import type { ViewerProps } from '../types/lessons';
import { openFile } from './files';

/** A browser cannot draw Office files, so it saves them for another program. */
export const canShowDocument = (): boolean => false;
export const DocumentView = (): null => null;

export async function handOverDocument({
  file,
  source,
}: Omit<ViewerProps, 'onError'>): Promise<void> {
  if (source.onDevice) {
    Object.assign(document.createElement('a'), { href: source.uri, download: file.name }).click();
  } else {
    await openFile({ url: source.uri, name: file.name, type: file.mediaType });
  }
}
