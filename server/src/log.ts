import { pino, type Logger } from 'pino';
import type { Settings } from './settings';

export function createLog(level: Settings['LOG_LEVEL']): Logger {
  return pino({
    level,
    serializers: {
      // A database error's other fields quote rows, and so people's text.
      err: ({ code, message, stack }: NodeJS.ErrnoException) => ({ code, message, stack }),
    },
  });
}
