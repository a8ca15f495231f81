import type { Attachment } from '@stoopside/contract';

export interface Transfer {
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

export interface Download extends Transfer {
  url: string;
  headers: Record<string, string>;
}

export interface PickedDocument {
  uri: string;
  name: string;
}

/** A document from another app's "Open in" or Share. */
export interface IncomingDocument extends PickedDocument {
  /** Deletes the copy that the system made, unless it has been kept. */
  release: () => void;
}

export interface FileService {
  sizeOf: (uri: string) => Promise<number>;
  /** Keeps a picked file under an id, safe from cache purges, until it is sent. */
  keep: (uri: string, id: string) => Promise<void>;
  /** Where a kept file is now. iOS moves the app's folders at each update. */
  keptUri: (id: string) => string;
  discard: (id: string) => Promise<void>;
  /** Adds a local file to a multipart form as its `file` part. */
  appendTo: (form: FormData, uri: string, mime: string) => Promise<void>;
  /** The address of an attachment's saved copy, if there is one. */
  findSaved: (attachment: Attachment) => Promise<string | null>;
  /** Copies a kept file to where `findSaved` looks, and returns that address. */
  saveKept: (id: string, attachment: Attachment) => Promise<string>;
  /** The keys of all saved copies. */
  listSaved: () => Promise<string[]>;
  removeSaved: (key: string) => Promise<void>;
  /** Saves a whole copy and returns its address. A failure leaves nothing behind. */
  download: (attachment: Attachment, download: Download) => Promise<string>;
  /** Opens the system viewer, or the share sheet if the phone has none for the type. */
  open: (uri: string, attachment: Attachment) => Promise<void>;
  share: (uri: string, attachment: Attachment) => Promise<void>;
  /** Also reports the document that launched the app. Returns a function that stops listening. */
  watchIncoming: (listener: (document: IncomingDocument) => void) => () => void;
  /** Deletes every kept, picked and saved file. */
  clear: () => Promise<void>;
}
