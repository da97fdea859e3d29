import { quoteOf } from '@linnet/protocol';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useDraft } from '@/hooks/useDraft';
import { isUnsaved, useControls, useControlState, type Edit } from '../controls';

/** What the composer is writing: a new message, or a change to a sent one. */
interface Composition {
  text: string;
  hasPhoto: boolean;
  action: 'Send' | 'Save';
  busy: boolean;
  change(text: string): void;
  submit(): void;
}

/** An edit borrows the composer, and the draft is back when it ends. */
export function useComposition(): Composition {
  const newMessage = useNewMessage();
  return useEdit() ?? newMessage;
}

function useNewMessage(): Composition {
  const { chatId, state, history } = useControls();
  const { drafts, outbox, typing } = useAccount();
  const text = useDraft(chatId);
  const photo = useControlState('photo');

  return {
    text,
    hasPhoto: photo !== undefined,
    action: 'Send',
    busy: false,
    change(typed) {
      drafts.set(chatId, typed);
      if (typed === '') typing.stop(chatId);
      else typing.keyPressed(chatId);
    },
    submit() {
      const { replyingTo } = state.getState();
      outbox.send({ chatId, text, photo, replyTo: replyingTo && quoteOf(replyingTo) });
      drafts.set(chatId, '');
      state.setState({ replyingTo: undefined, photo: undefined });
      history.current?.jumpToLatest();
      void impactAsync(ImpactFeedbackStyle.Light);
    },
  };
}

function useEdit(): Composition | undefined {
  const { state } = useControls();
  const { commands } = useAccount();
  const editing = useControlState('editing');
  const save = useAction(async (edit: Edit) => {
    if (isUnsaved(edit)) await commands.edit(edit.message, edit.text);
    // Whatever was typed while it was being saved stays in the composer.
    if (state.getState().editing === edit) state.setState({ editing: undefined });
  });

  return (
    editing && {
      text: editing.text,
      hasPhoto: editing.message.photoUrl !== undefined,
      action: 'Save',
      busy: save.busy,
      change: (text) => state.setState({ editing: { ...editing, text } }),
      submit: () => save.run(editing),
    }
  );
}
