import { useEffect, useRef, type ReactElement } from 'react';
import type { ViewerProps } from '../types/lessons';

const FILL = { flex: 1, border: 0 };

export function PdfView({ file, source: { uri }, onError }: ViewerProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function answer({ source, data }: MessageEvent): void {
      const viewer = frame.current?.contentWindow;
      if (!viewer || source !== viewer) return;
      if (data === 'ready')
        viewer.postMessage(JSON.stringify({ url: uri }), window.location.origin);
      else onError();
    }
    window.addEventListener('message', answer);
    return () => window.removeEventListener('message', answer);
  }, [uri, onError]);

  return <iframe ref={frame} title={file.name} src="/pdf/viewer.html" style={FILL} />;
}
