export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Reads `byteCount` bytes from `offset`, or fewer at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
}

export interface SharedFile {
  /** A file name with its extension, and no directory separator. */
  name: string;
  mimeType: string;
  /** Produces the UTF-8 content in parts, so that it never has to fit in memory. */
  writeContent(appendText: (text: string) => Promise<void>): Promise<void>;
}

export interface Files {
  /** Resolves to no files when the user cancels. Earlier files stay readable until others are picked. */
  pickFiles(): Promise<PickedFile[]>;
  /** Opens the share sheet. Dismissing it is not an error. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the app's copies of picked and shared files, those of earlier launches included. */
  deleteCachedFiles(): Promise<void>;
}
