export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface PickedFile {
  name: string;
  /** Known before the file is read, so that an oversize file is refused without loading it. */
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface Files {
  /** Opens the share sheet. */
  shareFile(file: OutgoingFile): Promise<'shared' | 'cancelled'>;
  /** Opens the system file picker. Resolves to null when it is cancelled. */
  pickFile(): Promise<PickedFile | null>;
  /** Reads a file of assets/fonts from the app bundle. */
  readBundledFont(fileName: string): Promise<Uint8Array>;
}
