import { basename, join } from 'node:path';
import type { Context } from '../../context';

export function photoPath({ mediaDir }: Context, url: string): string {
  return join(mediaDir, basename(url));
}
