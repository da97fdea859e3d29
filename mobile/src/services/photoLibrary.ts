import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import type { PhotoLibrary } from './services';
import { refuseAsNoPicture, shrinkPhoto } from './shrinkPhoto';

export const photoLibrary: PhotoLibrary = {
  async pick() {
    const { granted } = await requestMediaLibraryPermissionsAsync();
    if (!granted) return 'refused';
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' }).catch(
      refuseAsNoPicture,
    );
    return assets?.[0] ? shrinkPhoto(assets[0]) : 'cancelled';
  },

  async fromPaste(image) {
    const { width, height } = await createImageBitmap(image).catch(refuseAsNoPicture);
    const uri = URL.createObjectURL(image);
    return shrinkPhoto({ uri, width, height }).finally(() => URL.revokeObjectURL(uri));
  },

  openSettings: () => Linking.openSettings(),
};
