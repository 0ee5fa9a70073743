import { Directory, File, Paths } from "expo-file-system";
import type { PhotoFolder } from "./photoFolder";

/** In the document folder, because the system clears the cache folder when space runs low. */
export function createDocumentPhotoFolder(): PhotoFolder {
  const folder = new Directory(Paths.document, "photos");
  folder.create({ idempotent: true });
  const fileNamed = (name: string) => new File(folder, name);

  return {
    add: (name, uri) => new File(uri).copy(fileNamed(name), { overwrite: true }),
    open(name) {
      const file = fileNamed(name);
      return file.exists ? file : null;
    },
    uriOf: (name) => fileNamed(name).uri,
    remove(name) {
      const file = fileNamed(name);
      if (file.exists) file.delete();
    },
    removeTemporary(uri) {
      const file = new File(uri);
      // Anything outside the cache would be the person's own photo, and not a copy.
      if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
    },
  };
}
