import type { ComponentProps, ReactElement } from 'react';
import { Pressable, type GestureResponderEvent, type Role } from 'react-native';

const feedbacks = {
  highlight:
    'active:bg-pressed web:transition-colors web:hover:bg-pressed web:focus-visible:-outline-offset-2',
  dim: 'active:opacity-70 web:transition-opacity web:hover:brightness-95 web:focus-visible:outline-offset-2',
};

export const FOCUS_RING =
  'web:focus-visible:outline web:focus-visible:outline-2 web:focus-visible:outline-accent-text';

const CHOICES: (Role | undefined)[] = ['checkbox', 'radio', 'switch', 'tab'];

export interface TouchableProps extends ComponentProps<typeof Pressable> {
  /** `highlight` suits what has no ground of its own, `dim` what is filled. */
  feedback?: keyof typeof feedbacks;
}

/** The base of every control: it shows a press, a hovering mouse and the keyboard's focus. */
export function Touchable({
  feedback = 'highlight',
  className = '',
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={`web:select-none ${feedbacks[feedback]} ${FOCUS_RING} ${className}`}
      {...props}
      {...(CHOICES.includes(props.role) && pressedBySpace(props))}
    />
  );
}

/** In a browser, Pressable answers to the space bar only when it is a button. */
function pressedBySpace({ onPress, disabled }: TouchableProps): object {
  return {
    onKeyDown(event: GestureResponderEvent & { key?: string }) {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}
