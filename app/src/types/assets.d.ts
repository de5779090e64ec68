declare module '*.css';

declare module '*.ttf' {
  const asset: number;
  export default asset;
}

/** Made by `pdfViewer/build.js`. */
declare module '*/pdfViewer/dist/script' {
  const script: string;
  export default script;
}
