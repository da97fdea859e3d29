import { limits } from '@linnet/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TextField } from '@/components/forms/TextField';
import { GroupPhotoField } from '@/components/people/GroupPhotoField';
import { MemberPicker } from '@/components/people/MemberPicker';
import { LeaveGuard } from '@/components/sheets/LeaveGuard';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/useAccount';
import { useNewGroup } from '@/hooks/useNewGroup';
import type { ScreenProps } from '@/navigation/routes';

const needs = {
  count: limits.groupInviteesMin,
  hint: `Choose at least ${limits.groupInviteesMin} other members`,
};

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>): ReactElement {
  const { uid } = useAccount();
  const { control, create, busy, isDirty } = useNewGroup((chatId) => {
    if (navigation.isFocused()) navigation.replace('Conversation', { chatId });
  });

  return (
    <Screen>
      <Header title="New Group" />
      <MemberPicker memberIds={[uid]} action={{ label: 'Create', needs, busy, run: create }}>
        <View className="flex-row gap-3 px-4 pt-3">
          <View className="pt-5">
            <GroupPhotoField control={control} />
          </View>
          <View className="flex-1">
            <TextField control={control} name="title" label="Group name" limit={limits.groupName} />
          </View>
        </View>
      </MemberPicker>
      <LeaveGuard hasTypedText={isDirty && !busy} question="Discard this group?" />
    </Screen>
  );
}
