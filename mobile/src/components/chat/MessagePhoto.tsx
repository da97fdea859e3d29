import { useQuery } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { useMessagePhoto } from '@/hooks/useMessagePhoto';
import { useServices } from '@/hooks/useServices';
import type { LocalPhoto } from '@/services/services';
import type { ShownMessage } from './shownMessage';

interface Props {
  message: ShownMessage;
  style: ImageProps['style'];
}

/** A message's picture, from the outbox's copy until the server has it. */
export function MessagePhoto({ message, style }: Props): ReactElement | null {
  const image = { style, recyclingKey: message.id, accessibilityLabel: 'Photo', draggable: false };
  if (message.photoUrl) return <SentPhoto url={message.photoUrl} {...image} />;
  return message.waiting?.photo ? <WaitingPhoto photo={message.waiting.photo} {...image} /> : null;
}

function SentPhoto({ url, ...image }: { url: string } & ImageProps): ReactElement {
  return <Image {...useMessagePhoto(url)} {...image} />;
}

function WaitingPhoto({ photo, ...image }: { photo: LocalPhoto } & ImageProps): ReactElement {
  const { photoFiles } = useServices();
  const { data: uri } = useQuery({
    queryKey: ['viewableUri', photo],
    queryFn: () => photoFiles.viewableUri(photo),
    staleTime: Infinity,
  });
  return <Image source={uri} {...image} />;
}
