import type { LessonFile } from '@learning/core/contract/modules';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import type { ViewerProps } from '../types/lessons';
import { openLocalFile } from './files';
import { lessonPath } from './lessonPath';

const ANY_ORIGIN = ['*'];

/** Only iOS's web view draws Office and RTF files. */
export const canShowDocument = ({ mediaType }: LessonFile): boolean =>
  Platform.OS === 'ios' && !mediaType.includes('opendocument');

export const handOverDocument = async (lesson: Omit<ViewerProps, 'onError'>): Promise<void> =>
  openLocalFile(await lessonPath(lesson), lesson.file.mediaType);

export function DocumentView({ file, source, onError }: ViewerProps): ReactElement | null {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    lessonPath({ file, source }).then(path => setUri(`file://${encodeURI(path)}`), onError);
  }, [file, source, onError]);

  return uri ? (
    <WebView
      testID="document-view"
      source={{ uri }}
      originWhitelist={ANY_ORIGIN}
      javaScriptEnabled={false}
      onShouldStartLoadWithRequest={({ url }) => !/^https?:/.test(url)}
      onError={onError}
    />
  ) : null;
}
