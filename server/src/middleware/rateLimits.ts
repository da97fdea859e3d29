import { Refusal } from '@linnet/protocol';
import { BurstyRateLimiter, RateLimiterMemory } from 'rate-limiter-flexible';

const MINUTE = 60;
const HOUR = 60 * MINUTE;

export type Allowance =
  | 'messages'
  | 'signals'
  | 'connections'
  | 'calls'
  | 'searches'
  | 'uploads'
  | 'reports'
  | 'exports'
  | 'signIns'
  | 'anonymous';

/** Takes one from an allowance of a person or an address, or refuses. */
export type Spend = (allowance: Allowance, key: string) => Promise<unknown>;

export function createRateLimits(factor: number): Spend {
  const allow = (count: number, seconds: number): RateLimiterMemory =>
    new RateLimiterMemory({ points: Math.ceil(count * factor), duration: seconds });

  const limiters: Record<Allowance, RateLimiterMemory | BurstyRateLimiter> = {
    messages: new BurstyRateLimiter(allow(10, 1), allow(500, 10 * MINUTE)),
    signals: allow(12_000, MINUTE),
    connections: allow(120, MINUTE),
    calls: allow(1200, MINUTE),
    searches: allow(120, MINUTE),
    uploads: allow(600, HOUR),
    reports: allow(30, HOUR),
    exports: allow(10, HOUR),
    signIns: allow(120, MINUTE),
    anonymous: allow(12_000, MINUTE),
  };

  return (allowance, key) => limiters[allowance].consume(key).catch(refuseTooFast);
}

function refuseTooFast(): never {
  throw new Refusal('too_fast', "You're going too fast. Try again in a moment.");
}
