import { Directory, File, Paths } from 'expo-file-system';

const OWN_FOLDER = 'Scratch';

/** A place for a file that is needed only for a moment. */
export function scratchFile(name: string): File {
  const file = new File(Paths.cache, OWN_FOLDER, name);
  file.parentDirectory.create({ idempotent: true });
  return file;
}

/** Also deletes the copies that picking and shrinking a photo leave behind. */
export function deleteScratchFiles(): void {
  for (const name of [OWN_FOLDER, 'ImagePicker', 'ImageManipulator']) {
    deleteIfPresent(new Directory(Paths.cache, name));
  }
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
