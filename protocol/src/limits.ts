/** Sizes that both sides enforce. Lengths count code points. */
export const limits = {
  usernameMin: 3,
  usernameMax: 20,
  displayName: 50,
  bio: 160,
  groupName: 50,
  groupMembers: 100,
  groupInviteesMin: 2,
  messageText: 4000,
  quoteText: 140,
  messagePage: 50,
  peoplePrefixMin: 2,
  peopleResults: 20,
  searchText: 200,
  reportReason: 1000,
  payloadBytes: 100_000,
  photoBytes: 15 * 1024 * 1024,
  photoPixels: 100_000_000,
} as const;

/** Durations that both sides rely on, in milliseconds. */
export const timing = {
  requestTimeout: 10_000,
  typingInterval: 3000,
  typingLifetime: 5000,
} as const;

/** The latest time a Date can hold: a chat muted until then is muted always. */
export const FOREVER = 8_640_000_000_000_000;
