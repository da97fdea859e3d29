import { chatIdSchema, idSchema, timeSchema } from '@linnet/protocol';
import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { attempt } from 'es-toolkit';
import type { StackRoutes } from './routes';

const parse = {
  chatId: (chatId: string) => chatIdSchema.parse(chatId),
  uid: (uid: string) => idSchema.parse(uid),
  at: (at: string) => timeSchema.parse(Number(at)),
};

/** The server serves the web app too, so none of these paths may be one of the API's. */
const config: LinkingOptions<StackRoutes>['config'] = {
  // Puts the Chat List under whatever a link opens, for the back arrow to return to.
  initialRouteName: 'Tabs',
  screens: {
    SignIn: 'sign-in',
    ProfileSetup: 'welcome',
    Tabs: { screens: { Chats: '', People: 'people', Profile: 'profile' } },
    BlockedPeople: 'profile/blocked',
    NewGroup: 'new-group',
    MessageSearch: { path: 'search', parse },
    Conversation: { path: 'c/:chatId', parse },
    GroupInfo: { path: 'c/:chatId/info', parse },
    AddMembers: { path: 'c/:chatId/add', parse },
    ContactInfo: { path: 'u/:username', parse },
  },
};

export function linksOf(serverUrl: string): LinkingOptions<StackRoutes> {
  return {
    prefixes: ['linnet://', serverUrl],
    config,
    // A malformed link is treated like an unknown one: it just opens the app.
    getStateFromPath: (path) => attempt(() => getStateFromPath(path, config))[1] ?? undefined,
  };
}
