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
    (call) => withUploadedFile(call, (path) => uploadPhoto(call.context, call.uid, path)),
    { standing: 'newcomer', allowance: 'uploads' },
  ),
  openRoute('GET /media/:file', async ({ context, request, response }) => {
    const { path, isPublic } = await locatePhoto(context, request.path, async () => {
      const session = readBearerToken(context, request);
      await authenticate(context, session, 'newcomer');
      return session;
    });
    // Sign Out cannot empty a browser's cache, so a private photo must stay out of it.
    if (isPublic) response.set('Cache-Control', 'private, max-age=86400, immutable');
    await sendPhoto(response, path);
  }),
];

function sendPhoto(response: Response, path: string): Promise<void> {
  return new Promise((resolve, reject) => {
    response.sendFile(path, { dotfiles: 'allow' }, (error?: NodeJS.ErrnoException) =>
      error && error.code !== 'ECONNABORTED' && !response.headersSent ? reject(error) : resolve(),
    );
  });
}
