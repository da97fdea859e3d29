import { timeSchema } from '@linnet/protocol';
import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from './routes';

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
    MessageSearch: 'search',
    Conversation: {
      path: 'c/:chatId',
      parse: { at: (at) => timeSchema.safeParse(Number(at)).data },
    },
    GroupInfo: 'c/:chatId/info',
    AddMembers: 'c/:chatId/add',
    ContactInfo: 'u/:username',
  },
};

export function linksOf(serverUrl: string): LinkingOptions<StackRoutes> {
  return { prefixes: ['linnet://', serverUrl], config };
}
