/* global self, APP_FILES */
// Keeps the browser app's own files, so that it starts with no connection. It never touches the API.
import { clientsClaim } from 'workbox-core';
import { addRoute, matchPrecache, precache } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

const PATIENCE_MS = 4000;

/** The server's page when it answers in time, so that a new release shows at once. */
async function openPage({ request }) {
  const fresh = self.fetch(request);
  const late = new Promise(resolve => setTimeout(resolve, PATIENCE_MS));
  const reply = await Promise.race([fresh, late]).catch(() => undefined);
  return reply && reply.status < 500 ? reply : ((await matchPrecache('/index.html')) ?? fresh);
}

// A new release waits for the old tabs to close, since they still load their screens from this one.
clientsClaim();
precache(APP_FILES);
registerRoute(new NavigationRoute(openPage, { denylist: [/^\/(api|pdf)\//] }));
addRoute();
