import { Refusal } from '@linnet/protocol';
import axios from 'axios';
import { createStore, del, get, keys, set } from 'idb-keyval';
import { bearer } from '../api';
import { keptPath, keptUri, newKeptPath } from '../keptPhotoUri';
import type { LocalPhoto, PhotoFiles } from '../services';

/** Keeps the outbox's photos in the IndexedDB database of that name. */
export function createPhotoFiles(databaseName: string): PhotoFiles {
  const database = createStore(databaseName, 'photos');
  const blobUrls = new Map<string, string>();

  async function blobOf({ uri }: LocalPhoto): Promise<Blob> {
    const path = keptPath(uri);
    const blob = await (path === null ? (await fetch(uri)).blob() : get<Blob>(path, database));
    if (!blob) throw new Refusal('bad_input', 'That photo is no longer on this device');
    return blob;
  }

  async function forget(path: string): Promise<void> {
    const blobUrl = blobUrls.get(path);
    if (blobUrl) URL.revokeObjectURL(blobUrl);
    blobUrls.delete(path);
    await del(path, database);
  }

  return {
    async keep(uid, photo) {
      const path = newKeptPath(uid);
      await set(path, await blobOf(photo), database);
      return { ...photo, uri: keptUri(path) };
    },

    async viewableUri(photo) {
      const path = keptPath(photo.uri);
      if (path === null) return photo.uri;
      const blobUrl = blobUrls.get(path) ?? URL.createObjectURL(await blobOf(photo));
      blobUrls.set(path, blobUrl);
      return blobUrl;
    },

    async uploadBody(photo) {
      const body = new FormData();
      body.append('file', await blobOf(photo), 'photo.jpg');
      return body;
    },

    async download(url, token) {
      const { data } = await axios.get<Blob>(url, {
        headers: bearer(token),
        responseType: 'blob',
      });
      return URL.createObjectURL(data);
    },

    async discard({ uri }) {
      const path = keptPath(uri);
      if (path === null) URL.revokeObjectURL(uri);
      else await forget(path);
    },

    async discardAll(uid) {
      const paths = await keys<string>(database);
      await Promise.all(paths.filter((path) => path.startsWith(uid)).map(forget));
    },

    // A page writes no scratch files, and has no way to clear the browser's own cache.
    discardScratch: () => Promise.resolve(),
    clearCache: () => Promise.resolve(),
  };
}
