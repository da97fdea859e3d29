import { changesQuery, editBody, pageQuery, reactionBody, searchQuery } from '@linnet/protocol';
import { editText } from '../actions/messages/editText';
import { findMessages } from '../actions/messages/findMessages';
import { getChanges } from '../actions/messages/getChanges';
import { getPage } from '../actions/messages/getPage';
import { react } from '../actions/messages/react';
import { unsend } from '../actions/messages/unsend';
import { getMessageInfo } from '../actions/receipts/getMessageInfo';
import { parse } from '../refusals';
import { route, type Route } from './route';

const message = '/chats/:chatId/messages/:messageId';

export const messageRoutes: Route[] = [
  route('GET /chats/:chatId/messages', ({ context, uid, params, query }) =>
    getPage(context, uid, params.chatId, parse(pageQuery, query)),
  ),
  route('GET /chats/:chatId/changes', ({ context, uid, params, query }) =>
    getChanges(context, uid, params.chatId, parse(changesQuery, query).after),
  ),
  route(`GET ${message}/receipts`, ({ context, uid, params }) =>
    getMessageInfo(context, uid, params),
  ),
  route(`PATCH ${message}`, ({ context, uid, params, body }) =>
    editText(context, uid, params, parse(editBody, body).text),
  ),
  route(`DELETE ${message}`, ({ context, uid, params }) => unsend(context, uid, params)),
  route(`PUT ${message}/reaction`, ({ context, uid, params, body }) =>
    react(context, uid, params, parse(reactionBody, body).emoji),
  ),
  route(`DELETE ${message}/reaction`, ({ context, uid, params }) =>
    react(context, uid, params, null),
  ),
  route(
    'GET /messages/search',
    ({ context, uid, query }) => findMessages(context, uid, parse(searchQuery, query)),
    { allowance: 'searches' },
  ),
];
