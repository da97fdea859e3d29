import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

/** Fills a phone, and stands centred on a tablet or in a wide window. */
export function Column({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-1 items-center bg-surround">
      <View
        role="main"
        className="w-full max-w-[480px] flex-1 overflow-hidden border-line bg-page web:overflow-clip sm:border-x"
      >
        {children}
      </View>
    </View>
  );
}
