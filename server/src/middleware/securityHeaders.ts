import type { RequestHandler } from 'express';
import helmet from 'helmet';

export function securityHeaders(appIsElsewhere: boolean): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'"],
        // React Native for Web and the font loader write style elements.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'"],
        // A picked photo is a blob until it is uploaded.
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // Google's sign-in window hands its answer to the window that opened it.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: { policy: appIsElsewhere ? 'cross-origin' : 'same-origin' },
  });
}
