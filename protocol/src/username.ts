import { z } from 'zod';
import { limits } from './limits';
import { cleanText } from './text';

/** Turns " @Ben_O " into "ben_o". */
export function tidyUsername(typed: string): string {
  return cleanText(typed).replace(/^@/, '').toLowerCase();
}

const wrongLength = `Username must be ${limits.usernameMin}–${limits.usernameMax} characters`;

export const usernameSchema = z
  .string('Username must be text')
  .overwrite(tidyUsername)
  .min(limits.usernameMin, wrongLength)
  .max(limits.usernameMax, wrongLength)
  .regex(/^[a-z0-9_]*$/, 'Use only letters a–z, digits and underscores')
  .regex(/^[a-z]/, 'Username must start with a letter');
