/** Fakes of the small device services. Each records its calls or accepts a scripted answer. */
import type {
  Connectivity,
  FilePicker,
  Lifecycle,
  Links,
  Permission,
  Permissions,
  PermissionStatus,
  SecureStorage,
  ShareSheet,
} from '@/platform/core';
import { createEmitter } from '@/platform/emitter';

export function createFakeSecureStorage(): SecureStorage {
  let secret: string | null = null;
  return {
    read: async () => secret,
    write: async (value) => void (secret = value),
    clear: async () => void (secret = null),
  };
}

export interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe: changes.subscribe,
    setOnline: (value) => changes.emit((isOnline = value)),
  };
}

export interface FakeLifecycle extends Lifecycle {
  isSplashScreenVisible: boolean;
  colorScheme: 'system' | 'light' | 'dark';
  setForeground(isForeground: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const changes = createEmitter<boolean>();
  const lifecycle: FakeLifecycle = {
    isSplashScreenVisible: true,
    colorScheme: 'system',
    subscribe: changes.subscribe,
    setForeground: changes.emit,
    hideSplashScreen: () => void (lifecycle.isSplashScreenVisible = false),
    setColorScheme: (scheme) => void (lifecycle.colorScheme = scheme),
  };
  return lifecycle;
}

export interface FakeLinks extends Links {
  initialUrl: string | null;
  openedUrls: string[];
  /** Delivers a link to the running app. */
  receive(url: string): void;
}

export function createFakeLinks(): FakeLinks {
  const urls = createEmitter<string>();
  const links: FakeLinks = {
    initialUrl: null,
    openedUrls: [],
    getInitialUrl: async () => links.initialUrl,
    subscribe: urls.subscribe,
    receive: urls.emit,
    open: async (url) => void links.openedUrls.push(url),
  };
  return links;
}

export interface FakePermissions extends Permissions {
  /** A request grants an undetermined permission and leaves the others as they are. */
  statuses: Record<Permission, PermissionStatus>;
  openSettingsCount: number;
}

export function createFakePermissions(): FakePermissions {
  const permissions: FakePermissions = {
    statuses: { camera: 'undetermined', microphone: 'undetermined', notifications: 'undetermined' },
    openSettingsCount: 0,
    check: async (permission) => permissions.statuses[permission],
    async request(permission) {
      if (permissions.statuses[permission] === 'undetermined') {
        permissions.statuses[permission] = 'granted';
      }
      return permissions.statuses[permission];
    },
    openSettings: async () => void permissions.openSettingsCount++,
  };
  return permissions;
}

export interface FakeFilePicker extends FilePicker {
  /** Makes the next pick return this file. */
  queueFile(name: string, content: string | Uint8Array): void;
}

/** `pickUnqueued` answers when no file is queued; by default the user cancels. */
export function createFakeFilePicker(
  pickUnqueued: FilePicker['pickFile'] = async () => null,
): FakeFilePicker {
  const queue: { name: string; bytes: Uint8Array }[] = [];
  return {
    queueFile(name, content) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      queue.push({ name, bytes });
    },
    async pickFile() {
      const file = queue.shift();
      return file
        ? { name: file.name, byteCount: file.bytes.length, readBytes: async () => file.bytes }
        : pickUnqueued();
    },
  };
}

export type SharedItem = Parameters<ShareSheet[keyof ShareSheet]>[0];

export interface FakeShareSheet extends ShareSheet {
  sharedItems: SharedItem[];
  onShare(listener: (item: SharedItem) => void): () => void;
}

export function createFakeShareSheet(): FakeShareSheet {
  const sharedItems: SharedItem[] = [];
  const shares = createEmitter<SharedItem>();
  async function share(item: SharedItem): Promise<void> {
    sharedItems.push(item);
    shares.emit(item);
  }
  return {
    sharedItems,
    onShare: shares.subscribe,
    shareLink: share,
    shareTextFile: share,
    shareImage: share,
  };
}
