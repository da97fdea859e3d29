import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

interface Props {
  hasTypedText: boolean;
  question: string;
}

/** Asks before its screen closes on text that would be lost. */
export function LeaveGuard({ hasTypedText, question }: Props): ReactElement | undefined {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(hasTypedText, ({ data }) => setLeaving(data.action));

  return (
    leaving && (
      <ConfirmSheet
        title={question}
        confirmLabel="Discard"
        onConfirm={() => Promise.resolve(navigation.dispatch(leaving))}
        onClose={() => setLeaving(undefined)}
      />
    )
  );
}
