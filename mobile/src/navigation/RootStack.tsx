import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useServices } from '@/hooks/useServices';
import { useStage } from '@/hooks/useStage';
import { AddMembersScreen } from '@/screens/AddMembersScreen';
import { BlockedPeopleScreen } from '@/screens/BlockedPeopleScreen';
import { ContactInfoScreen } from '@/screens/ContactInfoScreen';
import { ConversationScreen } from '@/screens/ConversationScreen';
import { GroupInfoScreen } from '@/screens/GroupInfoScreen';
import { MessageSearchScreen } from '@/screens/MessageSearchScreen';
import { NewGroupScreen } from '@/screens/NewGroupScreen';
import { ProfileSetupScreen } from '@/screens/ProfileSetupScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import type { StackRoutes } from './routes';
import { screenLayout } from './screenLayout';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const screenOptions: NativeStackNavigationOptions = {
  headerShown: false,
  // In a browser a card takes the layout from the screen under it, whose lists lose their place.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
};

export function RootStack(): ReactElement {
  const { notifier } = useServices();
  const stage = useStage();

  return (
    <Stack.Navigator
      screenOptions={screenOptions}
      screenLayout={screenLayout}
      // A link that was opened before sign-in is followed after it.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
    >
      {stage === 'signedOut' && <Stack.Screen name="SignIn" component={SignInScreen} />}
      {stage === 'settingUp' && <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />}
      {stage === 'chatting' && (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen
            name="Conversation"
            component={ConversationScreen}
            getId={({ params }) => params.chatId}
            // On iOS a swipe from anywhere would go back, and here a swipe is a reply.
            options={{ fullScreenGestureEnabled: false }}
            listeners={{ focus: () => void notifier.askPermission() }}
          />
          <Stack.Screen name="ContactInfo" component={ContactInfoScreen} />
          <Stack.Screen name="GroupInfo" component={GroupInfoScreen} />
          <Stack.Screen name="NewGroup" component={NewGroupScreen} />
          <Stack.Screen name="AddMembers" component={AddMembersScreen} />
          <Stack.Screen name="MessageSearch" component={MessageSearchScreen} />
          <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
