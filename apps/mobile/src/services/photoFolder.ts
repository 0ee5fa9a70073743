/** The files of photos that wait to upload. They go by name, since iOS moves the app on an update. */
export type PhotoFolder = {
  /** Copies the file at `uri` into the folder. */
  add(name: string, uri: string): Promise<void>;
  /** Null when the folder holds no such file. */
  open(name: string): Blob | null;
  /** An address that an image view can show. */
  uriOf(name: string): string;
  remove(name: string): void;
  /** Deletes a file that the picker or the manipulator made. An original may hold GPS data. */
  removeTemporary(uri: string): void;
};
