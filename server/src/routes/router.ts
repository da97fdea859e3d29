import { limits } from '@linnet/protocol';
import { pickBy } from 'es-toolkit';
import { json, Router } from 'express';
import { refuseUnknownPath } from '../middleware/errors';
import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { chatRoutes } from './chats';
import { healthRoutes } from './health';
import { mediaRoutes } from './media';
import { messageRoutes } from './messages';
import type { Route, RouteTools } from './route';
import { safetyRoutes } from './safety';
import { userRoutes } from './users';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...userRoutes,
  ...chatRoutes,
  ...messageRoutes,
  ...mediaRoutes,
  ...safetyRoutes,
];

export function createRouter(tools: RouteTools): Router {
  const router = Router().use(json({ limit: limits.payloadBytes }));
  for (const route of routes) {
    const [method, path] = route.name.split(' ') as [string, string];
    router[method.toLowerCase() as 'get'](path, async (request, response) => {
      response.set('Cache-Control', 'no-store');
      const body: unknown = request.body;
      // `?before=` means the same as leaving it out.
      const query = pickBy(request.query, (value) => value !== '');
      const reply = await route.answer({ ...tools, request, response, body, query });
      if (reply) response.json(reply);
      else if (!response.headersSent) response.sendStatus(204);
    });
  }
  // Under the API's own paths, an unknown one is refused and not taken for a link of the app's.
  const roots = routes.map(({ name }) => `/${name.split('/')[1]}`);
  return router.use(roots, refuseUnknownPath);
}
