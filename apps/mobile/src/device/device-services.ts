import type { ComponentType } from 'react';

/** The keychain or keystore. A key matches `[\w.-]+` and a value is under 2 KB. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A document in the app's cache directory. */
export interface DocumentFile {
  uri: string;
  name: string;
  mimeType: 'application/pdf' | 'text/csv';
}

export interface PickedFile {
  name: string;
  byteCount: number;
  /** The value to append to a `FormData` body. */
  content: Blob;
}

export interface DocumentService {
  createPdf(fileName: string, html: string): Promise<DocumentFile>;
  /** Writes `chunks` in order, as UTF-8. */
  createCsv(fileName: string, chunks: AsyncIterable<string>): Promise<DocumentFile>;
  shareDocument(document: DocumentFile): Promise<void>;
  /** Deletes the cached documents that are at least `minimumAgeMs` old. */
  removeDocuments(minimumAgeMs: number): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface MailDraft {
  to: string[];
  cc: string[];
  subject: string;
  body: string;
  attachment: DocumentFile;
}

export interface MailComposer {
  isAvailable(): Promise<boolean>;
  /** Resolves when the composer closes. Android cannot report whether the mail was sent. */
  openDraft(draft: MailDraft): Promise<void>;
}

export interface Haptics {
  signalSave(): void;
  signalStrike(): void;
}

/** Dates are `YYYY-MM-DD` strings. */
export interface DatePickerProps {
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  accentColor: string;
  onChange(date: string): void;
}

/** The device capabilities that a browser or Jest lacks. Each entry point passes its own to `App`. */
export interface DeviceServices {
  secureStorage: SecureStorage;
  documents: DocumentService;
  mailComposer: MailComposer;
  haptics: Haptics;
  reportCrash(error: unknown): void;
  /** The platform's inline calendar. */
  DatePicker: ComponentType<DatePickerProps>;
}
