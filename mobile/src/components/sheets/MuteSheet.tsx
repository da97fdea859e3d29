import { FOREVER } from '@linnet/protocol';
import { milliseconds } from 'date-fns/milliseconds';
import type { ReactElement } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { IconRow } from '@/components/ui/IconRow';
import { Sheet } from './Sheet';

const choices: { label: string; icon: IconName; until: () => number }[] = [
  { label: 'For 1 hour', icon: 'schedule', until: () => Date.now() + milliseconds({ hours: 1 }) },
  { label: 'For 8 hours', icon: 'bedtime', until: () => Date.now() + milliseconds({ hours: 8 }) },
  { label: 'For 1 week', icon: 'date-range', until: () => Date.now() + milliseconds({ weeks: 1 }) },
  { label: 'Always', icon: 'notifications-off', until: () => FOREVER },
];

interface MuteSheetProps {
  onMute: (until: number) => void;
  onClose: () => void;
}

export function MuteSheet({ onMute, onClose }: MuteSheetProps): ReactElement {
  return (
    <Sheet
      label="Mute"
      title="Mute this chat"
      message="Messages still arrive, without alerts. Nobody is told."
      onClose={onClose}
    >
      {choices.map(({ label, icon, until }) => (
        <IconRow
          key={label}
          icon={icon}
          label={label}
          onPress={() => {
            onMute(until());
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
