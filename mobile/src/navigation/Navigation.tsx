import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Alerts } from '@/components/app/Alerts';
import { useServices } from '@/hooks/useServices';
import { useStage } from '@/hooks/useStage';
import { navigationThemes } from '@/theme/navigationThemes';
import { useScheme } from '@/theme/useTheme';
import { linksOf } from './links';
import { navigationRef } from './navigationRef';
import { RootStack } from './RootStack';

export function Navigation({ onReady }: { onReady: () => void }): ReactElement | null {
  const { serverUrl } = useServices();
  const stage = useStage();
  const scheme = useScheme();

  if (stage === 'starting') return null;
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linksOf(serverUrl)}
      theme={navigationThemes[scheme]}
      // The tab's title carries the unread total instead.
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <BottomSheetModalProvider>
        <RootStack />
        {stage === 'chatting' && <Alerts />}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
