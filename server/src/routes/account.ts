import { pipeline } from 'node:stream/promises';
import { deviceBody, profileBody } from '@linnet/protocol';
import { registerDevice } from '../actions/auth/registerDevice';
import { deleteAccount } from '../actions/users/deleteAccount';
import { exportAccount } from '../actions/users/exportAccount';
import { getMe } from '../actions/users/getMe';
import { updateProfile } from '../actions/users/updateProfile';
import { parse } from '../refusals';
import { route, type Route } from './route';

const newcomersToo = { standing: 'newcomer' } as const;

export const accountRoutes: Route[] = [
  route('GET /me', ({ context, uid }) => getMe(context, uid), newcomersToo),
  route(
    'PUT /me',
    ({ context, uid, body }) => updateProfile(context, uid, parse(profileBody, body)),
    newcomersToo,
  ),
  route('DELETE /me', ({ context, uid }) => deleteAccount(context, uid), newcomersToo),
  route('PUT /me/device', ({ context, uid, sessionId, body }) =>
    registerDevice(context, { uid, sessionId }, parse(deviceBody, body)),
  ),
  route(
    'GET /me/export',
    ({ context, uid, response }) =>
      exportAccount(context, uid, (json) => pipeline(json, response.type('json'))),
    { allowance: 'exports' },
  ),
];
