import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import { answerErrors, refuseUnknownPath } from './middleware/errors';
import { securityHeaders } from './middleware/securityHeaders';
import type { RouteTools } from './routes/route';
import { createRouter } from './routes/router';
import type { ServerParts } from './server';
import { legalPages } from './web/legalPages';
import { serveWebApp } from './web/webApp';

export function createApp(
  { settings, appOrigins = [], webApp }: ServerParts,
  tools: RouteTools,
): Express {
  const app = express().set('trust proxy', settings.TRUSTED_PROXIES).set('etag', false);
  app.use(securityHeaders(appOrigins.length > 0));
  if (appOrigins.length > 0) app.use(cors({ origin: appOrigins, maxAge: 7200 }));
  app.use(compression());
  app.use(createRouter(tools));
  app.use(legalPages(settings));
  if (webApp) app.use(serveWebApp(webApp));
  app.use(refuseUnknownPath, answerErrors(tools.context.log));
  return app;
}
