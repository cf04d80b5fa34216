import type { Settings } from '@/domain/settings';

import type { FileStore } from './fileStore';

export type Unsubscribe = () => void;

export interface SettingsStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface ShareRequest {
  uri: string;
  mimeType: string;
  /** The iOS uniform type identifier. */
  uti: string;
  /** The rectangle, in window points, from which the iPad popover opens. */
  anchor: { x: number; y: number; width: number; height: number };
}

export interface EmailRequest {
  subject: string;
  /** Plain text. */
  body: string;
  attachmentUris: string[];
}

/** `shareFile` and `composeEmail` also resolve when the user cancels. */
export interface ShareService {
  isSharingAvailable(): Promise<boolean>;
  shareFile(request: ShareRequest): Promise<void>;
  isEmailAvailable(): Promise<boolean>;
  composeEmail(request: EmailRequest): Promise<void>;
}

export interface PrintRequest {
  html: string;
  /** Page size in points (1/72 in). */
  width: number;
  height: number;
}

export interface PrintService {
  /** Opens the system print dialog. Also resolves when the user cancels. */
  printHtml(request: PrintRequest): Promise<void>;
  /** Renders a PDF to `cachePath` in `Services.cacheFileStore`. */
  writePdf(request: PrintRequest, cachePath: string): Promise<void>;
}

/** A file that the user picked or opened from another app. */
export interface ExternalFile {
  name: string;
  byteLength: number;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes(byteOffset: number, byteCount: number): Promise<Uint8Array>;
  /** Deletes the app's temporary copy, if there is one. */
  dispose(): Promise<void>;
}

export interface FilePicker {
  /** Resolves to an empty array when the user cancels. */
  pickFiles(): Promise<ExternalFile[]>;
}

export interface IncomingFileSource {
  /** Reports the URI that launched the app, if any, and each one opened afterwards. */
  subscribe(listener: (uri: string) => void): Unsubscribe;
  openFile(uri: string): Promise<ExternalFile>;
}

export interface KeyEvent {
  /** A W3C `KeyboardEvent.code` value, such as `Space` or `ArrowRight`. */
  code: string;
  isRepeat: boolean;
}

export interface KeyEventSource {
  /** Takes the hardware keyboard focus and reports key presses until unsubscribed. */
  subscribe(listener: (event: KeyEvent) => void): Unsubscribe;
}

export interface CrashReporter {
  record(error: Error): void;
  log(message: string): void;
}

export interface Haptics {
  playTick(): void;
  playSuccess(): void;
  playWarning(): void;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquire(): Unsubscribe;
}

export interface SystemAppearance {
  /** Applies the theme to system dialogs and to the window behind the app's views. */
  applyTheme(theme: Settings['theme'], backgroundColor: string): void;
}

/** Everything that the app takes from the device. The entry point supplies it. */
export interface Services {
  /** Persistent storage. */
  documentFileStore: FileStore;
  /** Outgoing files. The system may delete them while the app is not running. */
  cacheFileStore: FileStore;
  settingsStorage: SettingsStorage;
  shareService: ShareService;
  printService: PrintService;
  filePicker: FilePicker;
  incomingFileSource: IncomingFileSource;
  keyEventSource: KeyEventSource;
  crashReporter: CrashReporter;
  haptics: Haptics;
  wakeLock: WakeLock;
  systemAppearance: SystemAppearance;
  generateId(): string;
}
