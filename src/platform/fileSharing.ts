export interface TextFile {
  /** A safe file name, without a directory. */
  name: string;
  mimeType: string;
  text: string;
}

/** Passes a file to other apps. */
export interface FileSharing {
  /** Writes the file as UTF-8 and opens the system's share sheet. Dismissing it is not an error. */
  shareFile(file: TextFile): Promise<void>;
}
