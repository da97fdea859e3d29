import { z } from 'zod';
import { emojiSchema } from './emoji';
import { chatIdSchema, idSchema, photoUrlSchema } from './ids';
import { FOREVER, limits } from './limits';
import { optionalText, requiredText } from './text';
import { tidyUsername, usernameSchema } from './username';

export const timeSchema = z.int().min(0).max(Number.MAX_SAFE_INTEGER);
const numberInQuery = z.string().regex(/^\d+$/, 'That is not a whole number').transform(Number);
const timeInQuery = numberInQuery.pipe(timeSchema);

export const displayNameSchema = requiredText('Display name', limits.displayName);
export const bioSchema = optionalText('Bio', limits.bio);
export const groupNameSchema = requiredText('Group name', limits.groupName);

export const GROUP_TOO_SMALL = `A group needs at least ${limits.groupInviteesMin} other members`;
export const GROUP_TOO_LARGE = `A group can have at most ${limits.groupMembers} members`;

const uidsSchema = z
  .array(idSchema)
  .overwrite((uids) => [...new Set(uids)])
  .max(limits.groupMembers, GROUP_TOO_LARGE);

export const signInBody = z.object({ idToken: z.string().min(1) });
export const refreshBody = z.object({ refreshToken: z.string().min(1) });

export const profileBody = z
  .object({
    username: usernameSchema,
    displayName: displayNameSchema,
    bio: bioSchema,
    photoUrl: photoUrlSchema.nullable(),
  })
  .partial();
export type ProfileBody = z.infer<typeof profileBody>;

export const deviceBody = z.object({
  token: z.string().regex(/^[!-~]{1,512}$/, 'That is not a device token'),
  platform: z.enum(['ios', 'android']),
});
export type DeviceBody = z.infer<typeof deviceBody>;

export const usernameQuery = z.object({ u: usernameSchema });

export const peopleQuery = z.object({
  prefix: z
    .string()
    .overwrite(tidyUsername)
    .min(limits.peoplePrefixMin, `Type at least ${limits.peoplePrefixMin} characters`),
});

export const newGroupBody = z.object({
  id: idSchema,
  title: groupNameSchema,
  memberIds: uidsSchema.min(limits.groupInviteesMin, GROUP_TOO_SMALL),
  photoUrl: photoUrlSchema.nullish(),
});
export type NewGroupBody = z.infer<typeof newGroupBody>;

export const groupChangeBody = z
  .object({ title: groupNameSchema, photoUrl: photoUrlSchema.nullable() })
  .partial();
export type GroupChangeBody = z.infer<typeof groupChangeBody>;

export const newMembersBody = z.object({ uids: uidsSchema.min(1, 'Choose someone to add') });

export const muteBody = z.object({
  until: timeSchema.overwrite((until) => Math.min(until, FOREVER)).nullable(),
});

/** `before` and `after` are exclusive; `around` includes its own `serverAt`. */
export const pageQuery = z
  .object({
    before: timeInQuery,
    after: timeInQuery,
    around: timeInQuery,
    limit: numberInQuery.pipe(z.number().min(1)),
  })
  .partial()
  .refine(
    ({ before, after, around }) =>
      [before, after, around].filter((time) => time !== undefined).length <= 1,
    'Give only one of before, after and around',
  );
export type PageQuery = z.infer<typeof pageQuery>;

export const changesQuery = z.object({ after: timeInQuery });

export const editBody = z.object({ text: optionalText('A message', limits.messageText) });
export const reactionBody = z.object({ emoji: emojiSchema });

export const searchQuery = z.object({
  q: optionalText('A search', limits.searchText).default(''),
  chatId: chatIdSchema.optional(),
  before: timeInQuery.optional(),
});
export type SearchQuery = z.infer<typeof searchQuery>;

export const reportBody = z.object({
  uid: idSchema,
  messageId: idSchema.optional(),
  reason: requiredText('The reason', limits.reportReason),
});
export type ReportBody = z.infer<typeof reportBody>;
