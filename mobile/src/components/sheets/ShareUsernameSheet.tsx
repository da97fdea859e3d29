import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useMe } from '@/hooks/useMe';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/stores/toast';
import { palettes } from '@/theme/colors';
import { Sheet } from './Sheet';

// Cameras read dark on light best, so the code ignores the theme.
const { ink, page } = palettes.light;

export function ShareUsernameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { serverUrl, sharing } = useServices();
  const { username } = useMe();
  const link = `${serverUrl}/u/${username}`;

  const share = useAction(async () => {
    if ((await sharing.shareLink(link)) === 'copied') showToast('Link copied');
  });

  return (
    <Sheet
      label="Share my username"
      title={`@${username}`}
      message="Anyone who scans this code or opens the link can write to you."
      onClose={onClose}
    >
      <View className="gap-4 px-5">
        <View
          accessible
          role="img"
          aria-label="QR code of your link"
          className="self-center overflow-hidden rounded-2xl border border-line"
        >
          <QRCode value={link} size={216} quietZone={24} color={ink} backgroundColor={page} />
        </View>
        <Text selectable size={14} color="muted" className="text-center">
          {link}
        </Text>
        <Button label="Share link" icon="share" onPress={() => share.run()} />
      </View>
    </Sheet>
  );
}
