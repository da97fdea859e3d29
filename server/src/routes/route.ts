import { chatIdSchema, idSchema, usernameSchema } from '@linnet/protocol';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { authenticate, type Standing } from '../actions/auth/authenticate';
import type { Context } from '../context';
import type { GoogleVerifier } from '../google';
import { readBearerToken } from '../middleware/bearer';
import type { Allowance, Spend } from '../middleware/rateLimits';
import { parse } from '../refusals';
import type { Session } from '../tokens';

/** A parameter's name decides its schema, in every path. */
const paramsSchema = z
  .object({ chatId: chatIdSchema, messageId: idSchema, uid: idSchema, username: usernameSchema })
  .partial();

type Params<Name extends string> = {
  [
    Key in keyof z.infer<typeof paramsSchema> as Name extends `${string}:${Key}${string}`
      ? Key
      : never
  ]-?: string;
};

type RouteName = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export interface RouteTools {
  context: Context;
  spend: Spend;
  verifyGoogleToken: GoogleVerifier;
}

interface Call extends RouteTools {
  request: Request;
  response: Response;
  body: unknown;
  query: unknown;
}

export interface Route {
  name: RouteName;
  /** Resolves to the reply's JSON, or to nothing for a 204. */
  answer(call: Call): Promise<object | void>;
}

/** A route that needs no token, and is limited by the caller's address. */
export function openRoute(
  name: RouteName,
  answer: Route['answer'],
  allowance: Allowance = 'anonymous',
): Route {
  return {
    name,
    async answer(call) {
      await call.spend(allowance, call.request.ip ?? '');
      return answer(call);
    },
  };
}

/** A route for people who are signed in and, unless it says otherwise, have a username. */
export function route<Name extends RouteName>(
  name: Name,
  answer: (call: Call & Session & { params: Params<Name> }) => Promise<object | void>,
  { standing = 'member', allowance = 'calls' }: { standing?: Standing; allowance?: Allowance } = {},
): Route {
  return {
    name,
    async answer(call) {
      const session = readBearerToken(call.context, call.request);
      await call.spend(allowance, session.uid);
      await authenticate(call.context, session, standing);
      const params = parse(paramsSchema, call.request.params) as Params<Name>;
      return answer({ ...call, ...session, params });
    },
  };
}
