import type { User } from '@linnet/protocol';

/** The later profile, with the later presence if that profile shows presence at all. */
export function mergeUser(held: User | undefined, heard: User): User {
  if (!held) return heard;
  const profile = heard.changedAt >= held.changedAt ? heard : held;
  if (profile.online === undefined) return profile;
  const { online, lastOnlineAt } =
    (heard.lastOnlineAt ?? -1) >= (held.lastOnlineAt ?? -1) ? heard : held;
  return { ...profile, online, lastOnlineAt };
}
