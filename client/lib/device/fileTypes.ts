/** A file that the trainer chose. Its size is known before it is read. */
export interface ChosenFile {
  size: number;
  read(): Promise<Uint8Array>;
}

export interface FileToShare {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}
