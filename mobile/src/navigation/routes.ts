import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Chats: undefined;
  People: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewGroup: undefined;
  /** `at` is the `serverAt` of a message to jump to. */
  Conversation: { chatId: string; at?: number };
  /** A shared link knows only the username. */
  ContactInfo: { username: string; uid?: string };
  GroupInfo: { chatId: string };
  AddMembers: { chatId: string };
  MessageSearch: { chatId?: string } | undefined;
  BlockedPeople: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
