import { StatusBar } from 'expo-status-bar';
import { useRef, type ReactElement } from 'react';
import { Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { ThemeScope } from '@/theme/ThemeScope';
import { dayAndTime } from '@/wording/time';
import { MessagePhoto } from '../MessagePhoto';
import { photoRatio, timeOf, type ShownMessage } from '../shownMessage';
import { useSenderName } from '../useSenderName';

const CLOSEST = 4;

interface Props {
  message: ShownMessage;
  onClose: () => void;
}

export function PhotoViewer({ message, onClose }: Props): ReactElement {
  const zoom = useRef<ResumableZoomRefType>(null);
  const insets = useSafeAreaInsets();
  const size = fitContainer(photoRatio(message) ?? 1, useWindowDimensions());
  const sender = useSenderName(message.senderId);
  const time = dayAndTime(timeOf(message), useNow());

  const isZoomed = (): boolean => (zoom.current?.getState().scale ?? 1) > 1;

  return (
    <Modal
      aria-label="Photo viewer"
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView>
        <ThemeScope>
          <View className="flex-1 overflow-hidden bg-viewer">
            <ResumableZoom
              ref={zoom}
              extendGestures
              maxScale={CLOSEST}
              onSwipe={(direction) => direction === 'down' && !isZoomed() && onClose()}
            >
              <MessagePhoto message={message} style={size} />
            </ResumableZoom>
          </View>
          <View className="absolute inset-x-0 top-0 bg-scrim" style={{ paddingTop: insets.top }}>
            <View className="min-h-14 flex-row items-center gap-2 px-1.5">
              <IconButton icon="close" label="Close" color="onAccent" onPress={onClose} />
              <View className="flex-1 items-start">
                <Text weight="semibold" color="onAccent" numberOfLines={1}>
                  {sender}
                </Text>
                <Text size={12} color="onAccent">
                  {time}
                </Text>
              </View>
              <IconButton
                icon="zoom-in"
                label="Zoom"
                color="onAccent"
                onPress={() => zoom.current?.zoom(isZoomed() ? 1 : CLOSEST / 2)}
              />
            </View>
          </View>
          {message.text !== '' && (
            <View
              className="absolute inset-x-0 bottom-0 bg-scrim"
              style={{ paddingBottom: insets.bottom }}
            >
              <Text color="onAccent" numberOfLines={4} className="m-4 text-center">
                {message.text}
              </Text>
            </View>
          )}
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
