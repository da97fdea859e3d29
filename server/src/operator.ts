import { idSchema, tidyUsername } from '@linnet/protocol';
import { outdateCaches } from './actions/chats/outdateCaches';
import { photoPath } from './actions/media/photoPath';
import { listReports } from './actions/safety/listReports';
import { deleteAccount } from './actions/users/deleteAccount';
import { findUsernameOwner } from './actions/users/usernames';
import { loadUserRecords } from './actions/users/userRecords';
import { openContext, type Context } from './context';
import { exitWithCause } from './process/runUntilStopped';
import { StartError } from './process/StartError';
import { parseSettings, readEnvironment, serverSettings } from './settings';

const USAGE = 'Usage: npm run operator -- reports | remove <username or uid> | restored';

/** In quotes, with nothing left in it that a terminal would obey. */
function quoted(text: string): string {
  return JSON.stringify(text).replace(/[\p{Cc}\p{Bidi_Control}]/gu, '\uFFFD');
}

async function printReports(context: Context): Promise<void> {
  const reports = await listReports(context);
  for (const { createdAt, reporter, reported, reportedId, reason, text, photoUrl } of reports) {
    console.log(
      `${new Date(createdAt).toISOString()} @${reporter} reported @${reported} (${reportedId})`,
    );
    console.log(`  Reason: ${quoted(reason)}`);
    if (text) console.log(`  Message: ${quoted(text)}`);
    if (photoUrl) console.log(`  Photo: ${photoPath(context, photoUrl)}`);
  }
  if (reports.length === 0) console.log('No reports');
}

async function removeAccount(context: Context, who: string): Promise<void> {
  const uid =
    idSchema.safeParse(who).data ?? (await findUsernameOwner(context.db, tidyUsername(who)));
  const [user] = await loadUserRecords(context.db, uid ? [uid] : [], []);
  if (!user || user.profile.deleted) throw new StartError(`There is no account ${quoted(who)}`);
  await deleteAccount(context, user.profile.uid);
  console.log(`Removed ${who}`);
}

function commandFor([name, who]: string[]): (context: Context) => Promise<void> {
  if (name === 'reports') return printReports;
  if (name === 'remove' && who) return (context) => removeAccount(context, who);
  if (name === 'restored') return outdateCaches;
  throw new StartError(USAGE);
}

try {
  const command = commandFor(process.argv.slice(2));
  const context = await openContext(parseSettings(serverSettings, readEnvironment()));
  await command(context);
  await context.db.close();
} catch (error) {
  exitWithCause(error);
}
