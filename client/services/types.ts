import type { ComponentType } from 'react';
import type { ColorScheme } from '@/constants/theme';
import type { Entitlement } from '@shared/billing';
import type { LocalDate } from '@shared/date';

export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection. Parameters are positional (`?`). The caller serializes transactions. */
export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: readonly SqlValue[]): Promise<{ changeCount: number }>;
  queryRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** Manages the app's single database file. */
export interface DatabaseOpener {
  hasDatabase(): Promise<boolean>;
  /**
   * Opens or creates the database with the raw 256-bit key `keyHex`. With a wrong key, the first
   * query on the returned connection fails with SQLite's "file is not a database".
   */
  openDatabase(keyHex: string): Promise<SqlConnection>;
  /** Deletes the closed database and its journal files. Does nothing when there is none. */
  deleteDatabase(): Promise<void>;
}

export type SecretName = 'databaseKey' | 'session';

export interface SecretStore {
  /** Resolves to null when `name` is absent, and rejects when the store cannot be read. */
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  deleteSecret(name: SecretName): Promise<void>;
}

/** A recognized word with its axis-aligned box in image pixels. */
export interface WordBox {
  text: string;
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface TextRecognizer {
  /** Returns the words in the image at `imageUri` in any order, placed as on an upright page. */
  recognizeWords(imageUri: string): Promise<WordBox[]>;
}

/** Temporary files made by the camera, pickers, image manipulator, recorder and printer. */
export interface CacheStorage {
  readBytes(uri: string): Promise<Uint8Array>;
  /** Does nothing when `uri` does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes every temporary file, including those left by a killed process. */
  clearFiles(): Promise<void>;
}

/** Hands a file to the share sheet and deletes the temporary copy. */
export interface FileExporter {
  shareTextFile(file: { fileName: string; mimeType: string; text: string }): Promise<void>;
  /** Prints `html` on A4 pages without margins. */
  sharePdf(file: { fileName: string; html: string }): Promise<void>;
}

export interface DatePickerProps {
  value: LocalDate;
  /** The accessible name of the picker. */
  label: string;
  onChange: (date: LocalDate) => void;
  onDismiss: () => void;
}

export interface DatePickerService {
  /**
   * `inline`: the app places `Picker` in a bottom sheet with a confirm button.
   * `dialog`: mounting `Picker` opens a system dialog, and `onChange` is the confirmation.
   */
  presentation: 'inline' | 'dialog';
  Picker: ComponentType<DatePickerProps>;
}

interface SystemLinks {
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}

export interface DeviceAuthenticator {
  /** Resolves to true when biometrics or a passcode is enrolled. */
  isAvailable(): Promise<boolean>;
  authenticateUser(promptMessage: string): Promise<boolean>;
  /** Blanks the app switcher's snapshot where it is taken before the app can draw a cover. */
  setSnapshotProtection(isEnabled: boolean): Promise<void>;
}

export interface BillingService {
  getEntitlement(): Promise<Entitlement>;
  purchase(planId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  manageUrl(): string;
}

/** Sends an authenticated JSON request to the API and resolves to the reply body. */
export type ApiRequester = (
  method: 'GET' | 'POST' | 'PUT' | 'DELETE',
  path: string,
  body?: unknown,
) => Promise<unknown>;

export interface SubscriptionPlan {
  id: string;
  period: 'month' | 'year';
  priceCents: number;
  currency: string;
}

export interface AppConfig {
  apiUrl: string;
  version: string;
  /** The operating company. Null only outside production builds. */
  company: { name: string; address: string; email: string } | null;
  /** The plans that the BillingService can sell. When empty, only the trial is offered. */
  plans: SubscriptionPlan[];
}

/** Everything that differs between the release app, the browser preview and tests. */
export interface AppServices {
  config: AppConfig;
  databaseOpener: DatabaseOpener;
  secretStore: SecretStore;
  textRecognizer: TextRecognizer;
  cacheStorage: CacheStorage;
  fileExporter: FileExporter;
  datePicker: DatePickerService;
  systemLinks: SystemLinks;
  deviceAuthenticator: DeviceAuthenticator;
  /** Applies a theme to what the system draws: date dialog, pickers, menus and scroll bars. */
  setSystemAppearance(appearance: ColorScheme | 'system'): void;
  createBillingService(requestApi: ApiRequester): BillingService;
}
