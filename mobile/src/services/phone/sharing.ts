import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { Sharing } from '../services';
import { scratchFile } from './scratchFiles';

export const sharing: Sharing = {
  async shareLink(url) {
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
    return 'shared';
  },

  async saveJson(fileName, json) {
    const file = scratchFile(fileName);
    file.create({ overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
