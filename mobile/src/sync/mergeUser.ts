import type { User } from '@linnet/protocol';

/** The later profile with the later presence. A copy with no presence means it is hidden now. */
export function mergeUser(held: User | undefined, heard: User): User {
  if (!held) return heard;
  const profile = heard.changedAt >= held.changedAt ? heard : held;
  const { online, lastOnlineAt } =
    (heard.lastOnlineAt ?? Infinity) >= (held.lastOnlineAt ?? 0) && !held.deleted ? heard : held;
  return { ...profile, online, lastOnlineAt };
}
