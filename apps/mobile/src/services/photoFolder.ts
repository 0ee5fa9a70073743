/**
 * Where the phone keeps photos: those that wait to upload, and the covers of saved camps.
 * They go by name, since iOS moves the app's folder on an update.
 */
export type PhotoFolder = {
  /** Copies the file at `uri` into the folder. */
  add(name: string, uri: string): Promise<void>;
  /** Downloads the picture at `url` into the folder. */
  download(name: string, url: string): Promise<void>;
  /** Null when the folder holds no such file. */
  open(name: string): Blob | null;
  /** An address that an image view can show. */
  uriOf(name: string): string;
  remove(name: string): void;

  /** Reads a temporary file that the picker or the manipulator made. */
  readTemporary(uri: string): Promise<Uint8Array>;
  /** Deletes one. A picked original may hold the place where it was taken. */
  removeTemporary(uri: string): void;
};
