import { invariant } from 'es-toolkit';
import { impactAsync, selectionAsync } from 'expo-haptics';
import { createContext, use } from 'react';
import { Gesture, PointerType, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Controls } from '../controls';
import { isAnswerable, type ShownMessage } from '../shownMessage';

const LONG_PRESS_MS = 400;
/** How far a finger moves before it counts as swiping or as scrolling. */
const SLOP = 12;
const REPLY_AT = 50;
const FURTHEST = 72;

interface Target {
  rowId: string;
  message: ShownMessage;
  setSwiping: (swiping: boolean) => void;
}

interface Slide {
  slidingRow: SharedValue<string | null>;
  offset: SharedValue<number>;
}

interface Gestures extends Slide {
  gesture: ComposedGesture;
  /** Notes what a touch has begun on. Its answer leaves the touch to the controls in that row. */
  aimAt(target: Target | null): false;
}

/** A long-press opens a message's sheet, and a swipe to the right replies to it. */
export function createGestures(controls: Controls, { slidingRow, offset }: Slide): Gestures {
  let target: Target | null = null;
  let swiped: Target | null = null;

  function startSwipe(): void {
    swiped = target && isAnswerable(target.message) ? target : null;
    swiped?.setSwiping(true);
  }

  function endSwipe(farEnough: boolean): void {
    swiped?.setSwiping(false);
    if (farEnough && swiped && isAnswerable(swiped.message)) {
      void selectionAsync();
      controls.reply(swiped.message);
    }
    swiped = null;
  }

  function openOptions(pointerType: PointerType): void {
    // In a browser a held key is a long-press too, but not on what was last touched.
    if (!target || target.message.unsent || pointerType === PointerType.KEY) return;
    void impactAsync();
    controls.open('options', target.message);
  }

  // The callbacks below become worklets, which would see only a first copy of `target`.
  const swipe = Gesture.Pan()
    .activeOffsetX(SLOP)
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => scheduleOnRN(startSwipe))
    .onUpdate(({ translationX }) => offset.set(clamp(SLOP + translationX, 0, FURTHEST)))
    .onEnd((_, completed) => {
      scheduleOnRN(endSwipe, completed && offset.get() >= REPLY_AT);
      offset.set(withTiming(0, { duration: 150 }));
    });

  const longPress = Gesture.LongPress()
    .minDuration(LONG_PRESS_MS)
    .onStart(({ pointerType }) => scheduleOnRN(openOptions, pointerType));

  return {
    slidingRow,
    offset,
    gesture: Gesture.Race(swipe, longPress),
    aimAt(touched) {
      target = touched;
      if (!swiped) slidingRow.set(target && isAnswerable(target.message) ? target.rowId : null);
      return false;
    },
  };
}

export const GesturesContext = createContext<Gestures | null>(null);

export function useGestures(): Gestures {
  const gestures = use(GesturesContext);
  invariant(gestures, 'useGestures needs MessageGestures around it');
  return gestures;
}
