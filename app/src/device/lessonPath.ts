import type { ViewerProps } from '../types/lessons';
import { download } from './files';

/** Where a lesson's file is on the phone, after fetching it into the cache if it was not downloaded. */
export const lessonPath = async ({
  file,
  source,
}: Omit<ViewerProps, 'onError'>): Promise<string> =>
  source.onDevice
    ? source.uri.replace('file://', '')
    : download({ url: source.uri, name: file.name, type: file.mediaType });
