import { groupChangeBody, muteBody, newGroupBody, newMembersBody } from '@linnet/protocol';
import { addToGroup } from '../actions/chats/addToGroup';
import { changeGroup } from '../actions/chats/changeGroup';
import { getChat } from '../actions/chats/getChat';
import { listChats } from '../actions/chats/listChats';
import { makeAdmin } from '../actions/chats/makeAdmin';
import { muteChat } from '../actions/chats/muteChat';
import { removeFromGroup } from '../actions/chats/removeFromGroup';
import { startGroup } from '../actions/chats/startGroup';
import { parse } from '../refusals';
import { route, type Route } from './route';

export const chatRoutes: Route[] = [
  route('GET /chats', ({ context, uid }) => listChats(context, uid)),
  route('POST /chats', ({ context, uid, body }) =>
    startGroup(context, uid, parse(newGroupBody, body)),
  ),
  route('GET /chats/:chatId', ({ context, uid, params }) => getChat(context, uid, params.chatId)),
  route('PATCH /chats/:chatId', ({ context, uid, params, body }) =>
    changeGroup(context, uid, params.chatId, parse(groupChangeBody, body)),
  ),
  route('POST /chats/:chatId/members', ({ context, uid, params, body }) =>
    addToGroup(context, uid, params.chatId, parse(newMembersBody, body).uids),
  ),
  route('DELETE /chats/:chatId/members/:uid', ({ context, uid, params }) =>
    removeFromGroup(context, uid, params.chatId, params.uid),
  ),
  route('PUT /chats/:chatId/admins/:uid', ({ context, uid, params }) =>
    makeAdmin(context, uid, params.chatId, params.uid),
  ),
  route('PUT /chats/:chatId/mute', ({ context, uid, params, body }) =>
    muteChat(context, uid, params.chatId, parse(muteBody, body).until),
  ),
];
