import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import { Router, static as serveFolder } from 'express';
import { StartError } from '../process/StartError';

export interface WebApp {
  /** The app's web export. */
  folder: string;
  googleClientId: string;
}

export function requireBuilt({ folder }: WebApp): void {
  if (!existsSync(join(folder, 'index.html'))) {
    throw new StartError('The web app is not built: run `npm run build` first');
  }
}

export function serveWebApp({ folder, googleClientId }: WebApp): Router {
  const router = Router();
  router.get('/config', (_request, response) => response.json({ googleClientId }));
  // Expo puts a hash of its content in the name of every file under these.
  for (const hashed of ['/_expo', '/assets']) {
    router.use(
      hashed,
      serveFolder(join(folder, hashed), { immutable: true, maxAge: '1y', fallthrough: false }),
    );
  }
  router.use(serveFolder(folder));

  // Any other page is one of the app's own links.
  router.get('/*link', (request, response, next) => {
    if (extname(request.path) === '') response.sendFile('index.html', { root: folder });
    else next();
  });
  return router;
}
