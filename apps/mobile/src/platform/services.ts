import type { TokenDelivery } from '@home-energy/core/api/accounts';
import type { Coordinates } from '@home-energy/core/api/homes';
import type { Language } from '@home-energy/core/model/fields';
import type { ComponentType } from 'react';

/** Holds the session and the preferences. */
export interface SecureStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  delete(key: string): Promise<void>;
}

export interface CacheEntry {
  json: string;
  savedAtMs: number;
}

/** Holds the responses that the app shows while offline. */
export interface CacheStore {
  get(key: string): Promise<CacheEntry | undefined>;
  set(key: string, entry: CacheEntry): Promise<void>;
  /** Deletes the entries whose key starts with `prefix`, except the `keepCount` newest. */
  prune(prefix: string, keepCount: number): Promise<void>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface SystemNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces any notification that has the same `id`. */
  show(notification: { id: string; title: string; body: string }): Promise<void>;
  /** Reports the `id` of each pressed notification. Returns a function that unsubscribes. */
  onPress?(listener: (id: string) => void): () => void;
  /** Opens the system's settings, where a refused permission can be granted. */
  openSettings?(): void;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

export interface Files {
  /** Resolves to null if the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Opens the share sheet on a phone, and downloads in a browser. */
  save(file: {
    name: string;
    mimeType: string;
    content: string | Uint8Array<ArrayBuffer>;
  }): Promise<void>;
}

export type HapticFeedback = 'selection' | 'success' | 'error';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:MM`. A browser reports an empty string while the input is incomplete. */
  value: string;
  onChange(value: string): void;
}

/** Everything that differs between a phone and a browser. An entry file hands it to `createApp`. */
export interface Services {
  /** Empty if the user has to enter one. */
  defaultServerUrl: string;
  /** Whether the user may choose an `http:` server beyond loopback. */
  allowsCleartext: boolean;
  /** Leaves for that server's own web app, because a page may call no other server. */
  openServerPage?(serverUrl: string): void;
  tokenDelivery: TokenDelivery;
  /** The URL prefixes that open the app. */
  linkPrefixes: string[];
  secureStore: SecureStore;
  cacheStore: CacheStore;
  notifications: SystemNotifications;
  files: Files;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  createUuid(): string;
  playHaptic(feedback: HapticFeedback): void;
  /** Asks for permission if needed. Rejects if it is refused, or if no position is found. */
  getCoordinates(): Promise<Coordinates>;
  /** BCP 47 tags in order of preference, and an IANA time zone. */
  getSystemLocale(): { languageTags: readonly string[]; timezone: string };
  /** Reports the language in use to the platform, for its screen reader. */
  setDocumentLanguage?(language: Language): void;
  /** A hint to check the connection now. Returns a function that unsubscribes. */
  onNetworkChange?(listener: () => void): () => void;
}
