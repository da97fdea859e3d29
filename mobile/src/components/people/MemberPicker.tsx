import { GROUP_TOO_LARGE, limits, type User } from '@linnet/protocol';
import { useState, type ReactElement, type ReactNode } from 'react';
import { PersonRow } from '@/components/lists/PersonRow';
import { AboveKeyboard } from '@/components/ui/AboveKeyboard';
import { RoundCheck } from '@/components/ui/RoundCheck';
import { Text } from '@/components/ui/Text';
import { usePeopleSearch } from '@/hooks/usePeopleSearch';
import { showToast } from '@/stores/toast';
import { ChosenTray, type PickerAction } from './ChosenTray';
import { PeopleList } from './PeopleList';

interface Props {
  /** Those who are in the group already. */
  memberIds: string[];
  action: PickerAction;
  children?: ReactNode;
}

export function MemberPicker({ memberIds, action, children }: Props): ReactElement {
  const search = usePeopleSearch();
  const [chosen, setChosen] = useState<User[]>([]);

  function add(user: User): void {
    if (memberIds.length + chosen.length >= limits.groupMembers) return showToast(GROUP_TOO_LARGE);
    setChosen([...chosen, user]);
    // With nobody else to pick from these results, make way for the next name.
    if (search.people.length === 1) search.field.onChangeText('');
  }

  function remove(user: User): void {
    setChosen(chosen.filter(({ uid }) => uid !== user.uid));
  }

  function renderPerson(user: User): ReactElement {
    if (memberIds.includes(user.uid)) return <PersonRow user={user} trailing={alreadyIn} />;
    const checked = chosen.some(({ uid }) => uid === user.uid);
    return (
      <PersonRow
        user={user}
        role="checkbox"
        aria-checked={checked}
        trailing={<RoundCheck checked={checked} />}
        onPress={() => (checked ? remove(user) : add(user))}
      />
    );
  }

  return (
    <AboveKeyboard>
      <PeopleList search={search} renderPerson={renderPerson}>
        {children}
      </PeopleList>
      <ChosenTray chosen={chosen} action={action} onRemove={remove} />
    </AboveKeyboard>
  );
}

const alreadyIn = (
  <Text size={13} color="muted">
    In the group
  </Text>
);
