/** Has the browser keep the app's own files, so that it can start offline. That needs HTTPS. */
export async function keepAppFiles(): Promise<void> {
  if (!__DEV__ && 'serviceWorker' in navigator) await navigator.serviceWorker.register('/sw.js');
}
