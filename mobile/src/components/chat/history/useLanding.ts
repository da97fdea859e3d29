import { useImperativeHandle, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { Conversation } from '@/hooks/useConversation';
import { errorText } from '@/services/errors';
import { showToast } from '@/stores/toast';
import { useControls } from '../controls';

/** How far above its end the list counts as scrolled up. */
const AWAY = 60;

/** Where the list starts: at a `serverAt`, at the unread divider if there is one, or at its end. */
export type Place = number | 'unread' | 'latest';

interface Landing {
  place: Place;
  /**
   * Counts the jumps. Each starts a fresh list at its place: scrolling there would cross rows that
   * were never measured, or that belong to another stretch of history.
   */
  jumps: number;
  scrolledUp: boolean;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

export function useLanding(conversation: Conversation, firstPlace: Place): Landing {
  const { history } = useControls();
  const [landing, setLanding] = useState({ place: firstPlace, jumps: 0 });
  const [aboveEnd, setAboveEnd] = useState(false);
  const scrolledUp = aboveEnd || conversation.hasNewer;

  function jump(serverAt: number, place: Place): void {
    conversation.jumpTo(serverAt).then(
      () => {
        setAboveEnd(false);
        setLanding(({ jumps }) => ({ place, jumps: jumps + 1 }));
      },
      (error: unknown) => showToast(errorText(error)),
    );
  }

  useImperativeHandle(history, () => ({
    jumpTo: (serverAt) => jump(serverAt, serverAt),
    jumpToLatest() {
      if (scrolledUp) jump(Infinity, 'latest');
    },
  }));

  return {
    ...landing,
    scrolledUp,
    onScroll: ({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) =>
      setAboveEnd(contentSize.height - contentOffset.y - layoutMeasurement.height > AWAY),
  };
}
