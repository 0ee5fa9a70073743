/** Where queued photos wait. They go by name, since iOS moves the app's folder on an update. */
export type PhotoFolder = {
  /** Copies the file at `uri` into the folder. */
  add(name: string, uri: string): Promise<void>;
  /** Null when the folder holds no such file. */
  open(name: string): Blob | null;
  /** An address that an image view can show. */
  uriOf(name: string): string;
  remove(name: string): void;
};
