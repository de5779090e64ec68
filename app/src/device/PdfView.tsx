import { useRef, type ReactElement } from 'react';
import BlobUtil from 'react-native-blob-util';
import { WebView } from 'react-native-webview';
import script from '../../pdfViewer/dist/script';
import type { ViewerProps } from '../types/lessons';
import { lessonPath } from './lessonPath';

/** A multiple of four, so that each part of the base64 decodes by itself. */
const PART_LENGTH = 1024 * 1024;
const ANY_ORIGIN = ['*'];

const PAGE = {
  html: `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><body><script>${script}</script>`,
};

/** Android's web view cannot show a PDF, so both phones draw it with pdf.js. */
export function PdfView({ file, source, onError }: ViewerProps): ReactElement {
  const view = useRef<WebView>(null);

  async function sendFile(): Promise<void> {
    const base64: string = await BlobUtil.fs.readFile(await lessonPath({ file, source }), 'base64');
    for (let start = 0; start < base64.length; start += PART_LENGTH) {
      view.current?.postMessage(JSON.stringify({ part: base64.slice(start, start + PART_LENGTH) }));
    }
    view.current?.postMessage('{}');
  }

  return (
    <WebView
      ref={view}
      testID="pdf-view"
      source={PAGE}
      originWhitelist={ANY_ORIGIN}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onMessage={({ nativeEvent }) =>
        nativeEvent.data === 'ready' ? sendFile().catch(onError) : onError()
      }
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
