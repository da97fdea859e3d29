import type { Response } from 'express';
import { authenticate } from '../actions/auth/authenticate';
import { locatePhoto } from '../actions/media/locatePhoto';
import { uploadPhoto } from '../actions/media/uploadPhoto';
import { readBearerToken } from '../middleware/bearer';
import { withUploadedFile } from '../middleware/upload';
import { openRoute, route, type Route } from './route';

export const mediaRoutes: Route[] = [
  route(
    'POST /media',
    ({ context, uid, request, response }) =>
      withUploadedFile(request, response, (path) => uploadPhoto(context, uid, path)),
    { standing: 'newcomer', allowance: 'uploads' },
  ),
  openRoute('GET /media/:file', async ({ context, request, response }) => {
    const path = await locatePhoto(context, request.path, async () => {
      const session = readBearerToken(context, request);
      await authenticate(context, session, 'newcomer');
      return session;
    });
    await sendPhoto(response, path);
  }),
];

function sendPhoto(response: Response, path: string): Promise<void> {
  // A photo never changes, but no shared cache may keep one past its deletion.
  const headers = {
    'Cache-Control': 'private, max-age=86400, immutable',
    Vary: 'Authorization, Origin',
  };
  return new Promise((resolve, reject) => {
    response.sendFile(path, { headers, dotfiles: 'allow' }, (error?: NodeJS.ErrnoException) =>
      error && error.code !== 'ECONNABORTED' && !response.headersSent ? reject(error) : resolve(),
    );
  });
}
