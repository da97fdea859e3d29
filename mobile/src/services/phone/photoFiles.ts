/* eslint-disable @typescript-eslint/require-await -- the file system throws; callers expect a rejection */
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { bearer } from '../api';
import { keptPath, keptUri, newKeptPath } from '../keptPhotoUri';
import type { LocalPhoto, PhotoFiles } from '../services';
import { deleteIfPresent, deleteScratchFiles, scratchFile } from './scratchFiles';

const KEPT_FOLDER = 'Outbox';

function fileOf({ uri }: LocalPhoto): File {
  const path = keptPath(uri);
  return path === null ? new File(uri) : new File(Paths.document, KEPT_FOLDER, path);
}

export const photoFiles: PhotoFiles = {
  async keep(uid, photo) {
    const kept = { ...photo, uri: keptUri(newKeptPath(uid)) };
    const copy = fileOf(kept);
    copy.parentDirectory.create({ intermediates: true, idempotent: true });
    await fileOf(photo).copy(copy);
    return kept;
  },

  viewableUri: async (photo) => fileOf(photo).uri,

  async uploadBody(photo) {
    const body = new FormData();
    // React Native streams a part described this way from disk.
    const part = { uri: fileOf(photo).uri, name: 'photo.jpg', type: 'image/jpeg' };
    body.append('file', part as unknown as Blob);
    return body;
  },

  async download(url, token) {
    const file = await File.downloadFileAsync(url, scratchFile(`${randomUUID()}.jpg`), {
      headers: bearer(token),
    });
    return file.uri;
  },

  discard: async (photo) => deleteIfPresent(fileOf(photo)),

  discardAll: async (uid) => deleteIfPresent(new Directory(Paths.document, KEPT_FOLDER, uid)),

  discardScratch: async () => deleteScratchFiles(),

  async clearCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
