import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { config } from 'dotenv';
import { pickBy } from 'es-toolkit';
import { z } from 'zod';
import { StartError } from './process/StartError';

const port = z.coerce.number('must be a port number, 0 to 65535').int().min(0).max(65_535);
const spareCores = Math.max(1, availableParallelism() - 1);
const weakSecret = 'must be 32 or more random characters (try `openssl rand -hex 32`)';

export const serverSettings = z.object({
  DATABASE_URL: z
    .string('must look like postgres://user:password@host:5432/database')
    .regex(/^postgres(ql)?:\/\//),
  TOKEN_SECRET: z
    .string(weakSecret)
    .refine((secret) => secret.length >= 32 && new Set(secret).size >= 8, weakSecret),
  HOST: z.string().default('0.0.0.0'),
  PORT: port.default(4000),
  MEDIA_DIR: z
    .string()
    .default('.data/media')
    .transform((folder) => resolve(folder)),
  WORKERS: z.coerce
    .number('must be a whole number from 1')
    .int()
    .min(1)
    .default(Math.min(spareCores, 4)),
  RATE_LIMIT_FACTOR: z.coerce.number('must be a number above 0').positive().default(1),
  TRUSTED_PROXIES: z.coerce.number('must be a count of proxies').int().min(0).default(0),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_CONTACT: z.string().optional(),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
});
export type Settings = z.infer<typeof serverSettings>;

const noClientIds = "must list your Google client ids, separated by commas, the web client's first";

export const productionSettings = serverSettings.extend({
  GOOGLE_CLIENT_IDS: z
    .string(noClientIds)
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine((ids) => ids.length > 0, noClientIds),
});

type Environment = Record<string, string | undefined>;

/** The environment, over the working folder's `.env`. An empty value counts as unset. */
export function readEnvironment(): Environment {
  config({ quiet: true });
  return pickBy(process.env, (value) => value !== '');
}

export function parseSettings<Parsed>(schema: z.ZodType<Parsed>, environment: Environment): Parsed {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${environment[name] === undefined ? 'is missing: it ' : ''}${message}`;
  });
  throw new StartError(faults.join('; '));
}
