import { peopleQuery, usernameQuery } from '@linnet/protocol';
import { findPeople } from '../actions/users/findPeople';
import { getUser, getUserByUsername } from '../actions/users/getUser';
import { checkUsername } from '../actions/users/usernames';
import { parse } from '../refusals';
import { route, type Route } from './route';

export const userRoutes: Route[] = [
  route(
    'GET /users/check',
    ({ context, uid, query }) => checkUsername(context, uid, parse(usernameQuery, query).u),
    { standing: 'newcomer' },
  ),
  route('GET /users/search', ({ context, uid, query }) =>
    findPeople(context, uid, parse(peopleQuery, query).prefix),
  ),
  route('GET /users/by-username/:username', ({ context, uid, params }) =>
    getUserByUsername(context, uid, params.username),
  ),
  route('GET /users/:uid', ({ context, uid, params }) => getUser(context, uid, params.uid)),
];
