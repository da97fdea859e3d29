import { refreshBody, signInBody } from '@linnet/protocol';
import { refreshSession } from '../actions/auth/refreshSession';
import { signIn } from '../actions/auth/signIn';
import { signOut } from '../actions/auth/signOut';
import { parse } from '../refusals';
import { openRoute, route, type Route } from './route';

export const authRoutes: Route[] = [
  openRoute(
    'POST /auth/google',
    async ({ context, verifyGoogleToken, body }) =>
      signIn(context, await verifyGoogleToken(parse(signInBody, body).idToken)),
    'signIns',
  ),
  openRoute('POST /auth/refresh', ({ context, body }) =>
    refreshSession(context, parse(refreshBody, body).refreshToken),
  ),
  route('POST /auth/sign-out', ({ context, sessionId }) => signOut(context, sessionId), {
    standing: 'newcomer',
  }),
];
