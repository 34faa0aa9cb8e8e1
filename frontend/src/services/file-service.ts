export interface PickedFile {
  name: string;
  byteCount: number;
  readBase64: () => Promise<string>;
}

export interface FileService {
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Offers `text` as a CSV file through the share sheet. */
  shareCsvFile: (fileName: string, text: string) => Promise<void>;
}
