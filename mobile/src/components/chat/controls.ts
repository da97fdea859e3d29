import type { Message } from '@linnet/protocol';
import { invariant } from 'es-toolkit';
import { createContext, createRef, use, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { LocalPhoto } from '@/services/services';
import { showToast } from '@/stores/toast';
import type { ShownMessage } from './shownMessage';

export type OverlayKind =
  'options' | 'reactions' | 'photo' | 'forward' | 'unsend' | 'block' | 'report';

export interface Edit {
  message: Message;
  text: string;
}

export function isUnsaved(edit: Edit | undefined): boolean {
  return edit !== undefined && edit.text !== edit.message.text;
}

interface ControlState {
  overlay?: { kind: OverlayKind; message: ShownMessage };
  replyingTo?: Message;
  /** Goes with the next message. */
  photo?: LocalPhoto;
  editing?: Edit;
}

interface HistoryHandle {
  jumpTo(serverAt: number): void;
  jumpToLatest(): void;
}

/** How a Conversation's parts steer one another. It never changes, so using it renders nothing. */
export interface Controls {
  chatId: string;
  state: StoreApi<ControlState>;
  history: RefObject<HistoryHandle | null>;
  field: RefObject<TextInput | null>;
  open(kind: OverlayKind, message: ShownMessage): void;
  close(): void;
  reply(message: Message): void;
  edit(message: Message): void;
  attach(photo: LocalPhoto): void;
  /** Runs a tap inside a bubble, unless it is the click that a browser sends after a long-press. */
  tap(action: () => void): void;
}

export function createControls(chatId: string): Controls {
  const state = createStore<ControlState>(() => ({}));

  /** Gives the composer something else to do, unless that would lose what was typed in an edit. */
  function compose(next: ControlState): void {
    const { editing } = state.getState();
    state.setState({ overlay: undefined });
    if (isUnsaved(editing)) showToast('Save or cancel your edit first');
    else state.setState({ editing: undefined, ...next });
  }

  return {
    chatId,
    state,
    history: createRef(),
    field: createRef(),
    open: (kind, message) => state.setState({ overlay: { kind, message } }),
    close: () => state.setState({ overlay: undefined }),
    reply: (message) => compose({ replyingTo: message }),
    edit: (message) => compose({ editing: { message, text: message.text } }),
    attach: (photo) => compose({ photo }),
    tap(action) {
      if (!state.getState().overlay) action();
    },
  };
}

export const ControlsContext = createContext<Controls | null>(null);

export function useControls(): Controls {
  const controls = use(ControlsContext);
  invariant(controls, 'useControls needs a Conversation around it');
  return controls;
}

export function useControlState<Key extends keyof ControlState>(key: Key): ControlState[Key] {
  return useStore(useControls().state, (state) => state[key]);
}
