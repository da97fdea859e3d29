import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { LegalLinks } from '@/components/ui/LegalLinks';
import { Mark } from '@/components/ui/Mark';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useEngine } from '@/hooks/EngineProvider';

export function SignInScreen(): ReactElement {
  const signIn = useMutation({ mutationFn: useEngine().signIn });

  return (
    <Screen edges={['top', 'left', 'right', 'bottom']}>
      <ScrollView contentContainerClassName="grow px-6 pb-3" alwaysBounceVertical={false}>
        <View className="grow items-center justify-center pb-6 pt-16">
          <Mark size={104} />
          <Text role="heading" size={32} weight="bold" className="mt-6 tracking-tight">
            Linnet
          </Text>
          <Text color="muted" className="mt-2 text-center">
            {'Just you and your people.\nNo ads, no feeds, no trackers.'}
          </Text>
        </View>
        <View className="min-h-8">
          {signIn.isError && (
            <Text role="alert" size={14} weight="medium" color="dangerText" className="text-center">
              Sign-in failed, try again
            </Text>
          )}
        </View>
        <Button label="Continue with Google" busy={signIn.isPending} onPress={signIn.mutate} />
        <Text size={13} color="muted" className="mt-4 text-center web:text-balance">
          Messages are encrypted in transit and stored on our servers. They are not end-to-end
          encrypted.
        </Text>
        <LegalLinks />
      </ScrollView>
    </Screen>
  );
}
