// `npm run dev` runs this again whenever the server's or the app's source changes.
await import('./buildWeb');
await import('../server/src/main');

export {};
