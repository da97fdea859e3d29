import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChatList } from '@/components/lists/ChatList';
import { SearchButton } from '@/components/search/SearchButton';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Mark } from '@/components/ui/Mark';
import { Screen } from '@/components/ui/Screen';

export function ChatsScreen(): ReactElement {
  const navigation = useNavigation();
  const findPeople = (): void => navigation.navigate('Tabs', { screen: 'People' });

  return (
    <Screen edges={['left', 'right']}>
      <Header
        back={false}
        actions={
          <>
            <IconButton
              icon="group-add"
              label="New Group"
              onPress={() => navigation.navigate('NewGroup')}
            />
            <IconButton icon="edit-square" label="New Chat" size={22} onPress={findPeople} />
          </>
        }
      >
        <View className="flex-row items-center gap-2.5 pr-1.5">
          <Mark size={34} />
          <SearchButton onPress={() => navigation.navigate('MessageSearch')} />
        </View>
      </Header>
      <ChatList onFindPeople={findPeople} />
    </Screen>
  );
}
