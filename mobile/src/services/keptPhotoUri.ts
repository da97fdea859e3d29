import { randomUUID } from 'expo-crypto';

// A kept photo is known by a name, not a location: iOS moves an app's folder when the app is
// updated, and a browser's blob addresses end with the page.
const SCHEME = 'kept:';

export function newKeptPath(uid: string): string {
  return `${uid}/${randomUUID()}.jpg`;
}

export function keptUri(path: string): string {
  return SCHEME + path;
}

/** Null for a photo that was only picked. */
export function keptPath(uri: string): string | null {
  return uri.startsWith(SCHEME) ? uri.slice(SCHEME.length) : null;
}
