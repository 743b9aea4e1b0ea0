import type { Assistant } from './assistant';
import type { Billing } from './billing';
import type { Cipher } from './cipher';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { Files } from './files';
import type { Flags } from './flags';
import type { Health } from './health';
import type { KeyStore } from './key-store';
import type { Notifier } from './notifier';
import type { PhotoPicker } from './photo-picker';
import type { Sharing } from './sharing';
import type { Sqlite } from './sqlite';
import type { SyncClient } from './sync-client';
import type { SystemSettings } from './system-settings';

/** The services whose adapters need a phone's operating system. */
export interface DeviceServices {
  notifier: Notifier;
  files: Files;
  keyStore: KeyStore;
  sharing: Sharing;
  connectivity: Connectivity;
  systemSettings: SystemSettings;
}

/** Every external dependency of the app. An entry point builds them and passes them to `Root`. */
export interface Services extends DeviceServices {
  sqlite: Sqlite;
  clock: Clock;
  createUuid: () => string;
  cipher: Cipher;
  /** Null in a build without a backend address. */
  sync: SyncClient | null;
  /** Null in a build without a backend address. */
  assistant: Assistant | null;
  flags: Flags;
  photoPicker: PhotoPicker;
  health: Health;
  /** Null in a build without store billing. */
  billing: Billing | null;
}
