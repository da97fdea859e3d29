import { compact } from 'es-toolkit';
import { count } from './count';

export function signOutWarning(unsent: number, drafts: number): string {
  const losses = compact([unsent && count(unsent, 'message'), drafts && count(drafts, 'draft')]);
  return losses.length > 0
    ? `You will lose ${losses.join(' and ')} that this device has not sent yet.`
    : 'Everything will be here when you sign in again.';
}
