/** The app's document folder. A path is "folder/name", and folders are made as they are needed. */
export interface FileStore {
  list(folder: string): Promise<string[]>;
  read(path: string): Promise<Uint8Array>;
  size(path: string): Promise<number>;
  /** Not atomic: a crash can leave part of the bytes. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Makes the file if there is none, and keeps the rest of it if there is. */
  writeAt(path: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Not atomic: it deletes `to` and then renames. */
  move(from: string, to: string): Promise<void>;
  /** Does nothing if there is no such file. */
  remove(path: string): Promise<void>;
  /** For this launch only: on iOS the folder moves with each update. */
  uri(path: string): string;
  /** Null when the system won't say. */
  freeBytes(): Promise<number | null>;
}
