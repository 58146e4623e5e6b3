import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface Configuration {
  /** The origin of the API, which is also the origin of shared links. */
  serverUrl: string;
  appVersion: string;
  /** A BCP 47 tag that decides date and number formats and the first weekday. */
  locale: string;
}

export interface Clock {
  getNow(): Date;
  /** Reports that the date or the time zone may have changed. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes every entry or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

/** Holds one secret, the session, in the keychain or keystore. */
export interface SecureStorage {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Connectivity {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Lifecycle {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
  hideSplashScreen(): void;
  /** Gives system dialogs and keyboards the colour scheme of the app. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
}

export interface Links {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  open(url: string): Promise<void>;
}

export type Permission = 'camera' | 'microphone' | 'notifications';
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  check(permission: Permission): Promise<PermissionStatus>;
  request(permission: Permission): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

/** Each method resolves when the sheet closes, whether or not the user shared. */
export interface ShareSheet {
  shareLink(link: { url: string; title: string }): Promise<void>;
  shareTextFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
  shareImage(image: { uri: string }): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

export interface CoreServices {
  configuration: Configuration;
  clock: Clock;
  createId(): string;
  httpAdapter: AxiosAdapter;
  openStorage(databaseName: string): KeyValueStorage;
  secureStorage: SecureStorage;
  connectivity: Connectivity;
  lifecycle: Lifecycle;
  links: Links;
  permissions: Permissions;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
