import { CommonActions, useNavigation } from '@react-navigation/native';
import { showToast } from '@/stores/toast';
import { useAccountEvent } from './useAccountEvent';

/** Closes every screen of a group once you have left it or been removed. */
export function useCloseLostChats(): void {
  const navigation = useNavigation();

  useAccountEvent('chatLost', (chatId) => {
    const state = navigation.getState();
    if (!state) return;
    const routes = state.routes.filter(
      ({ params }) => !(params && 'chatId' in params && params.chatId === chatId),
    );
    if (routes.length === state.routes.length) return;
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
    showToast('You are no longer in this group');
  });
}
