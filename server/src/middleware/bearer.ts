import type { Request } from 'express';
import type { Context } from '../context';
import type { Session } from '../tokens';

export function readBearerToken({ tokens }: Context, request: Request): Session {
  const [, token = ''] = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '') ?? [];
  return tokens.readSessionToken(token);
}
