import type { ChatReply, GroupChangeBody, GroupEvent } from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Context } from '../../context';
import { replacePhoto } from '../media/claimPhoto';
import { administer } from './administer';

export function changeGroup(
  context: Context,
  uid: string,
  chatId: string,
  change: GroupChangeBody,
): Promise<ChatReply> {
  return context.db.transaction((tx) =>
    administer(tx, uid, chatId, async () => {
      const [group] = await tx.query<Required<GroupChangeBody>>(
        sql`select title, photo_url as "photoUrl" from chats where id = ${chatId}`,
      );
      const before = group!;
      const { title, photoUrl } = { ...before, ...change };
      await replacePhoto(context, tx, before.photoUrl, photoUrl, { use: 'group', uid, chatId });
      tx.write(
        sql`update chats set title = ${title}, photo_url = ${photoUrl} where id = ${chatId}`,
      );

      const events: GroupEvent[] = [];
      if (title !== before.title) events.push({ type: 'renamed', uids: [], title });
      if (photoUrl !== before.photoUrl) events.push({ type: 'photo_changed', uids: [] });
      return events;
    }),
  );
}
