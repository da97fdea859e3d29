import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

interface Props extends ScrollViewProps {
  /** Hears also the scrolling that FlashList keeps to itself after it has gained an item. */
  onEveryScroll?: ScrollViewProps['onScroll'];
}

export function Scroller({ onScroll, onEveryScroll, ...props }: Props): ReactElement {
  return (
    <ScrollView
      {...props}
      // Without it a browser reports only the start and the end.
      scrollEventThrottle={1}
      onScroll={(event) => {
        onEveryScroll?.(event);
        onScroll?.(event);
      }}
    />
  );
}
