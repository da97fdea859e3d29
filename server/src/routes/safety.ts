import { reportBody } from '@linnet/protocol';
import { fileReport } from '../actions/safety/fileReport';
import { listBlocks } from '../actions/safety/listBlocks';
import { setBlock } from '../actions/safety/setBlock';
import { parse } from '../refusals';
import { route, type Route } from './route';

export const safetyRoutes: Route[] = [
  route('GET /me/blocks', ({ context, uid }) => listBlocks(context, uid)),
  route('PUT /me/blocks/:uid', ({ context, uid, params }) =>
    setBlock(context, uid, params.uid, true),
  ),
  route('DELETE /me/blocks/:uid', ({ context, uid, params }) =>
    setBlock(context, uid, params.uid, false),
  ),
  route(
    'POST /reports',
    ({ context, uid, body }) => fileReport(context, uid, parse(reportBody, body)),
    { allowance: 'reports' },
  ),
];
