import type { FastifyHelmetOptions } from '@fastify/helmet';

const SELF = "'self'";

export const securityHeaders: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      scriptSrc: [SELF],
      // React Native for Web writes its style sheet at run time.
      styleSrc: [SELF, "'unsafe-inline'"],
      // `blob:` is how a browser shows a downloaded lesson with no connection.
      imgSrc: [SELF, 'data:', 'blob:'],
      mediaSrc: [SELF, 'blob:'],
      connectSrc: [SELF, 'blob:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      frameAncestors: [SELF],
      // The demo's sign-in form ends in a redirect to the phone app.
      formAction: [SELF, 'app:'],
    },
  },
};
