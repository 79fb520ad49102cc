import type { ComponentType, Ref } from 'react';

import type { SerialPort, Unsubscribe } from '@/focuser/SerialPort';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface PickedFile {
  /** In bytes. Known before the file is read, so that an oversized file is never loaded. */
  size: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileService {
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Creates a new file where the user chooses. Resolves with false when the user cancels. */
  saveFile(name: string, mimeType: string, text: string): Promise<boolean>;
}

export interface ToastOptions {
  text: string;
  textColor: string;
  backgroundColor: string;
  marginBottom: number;
}

export interface MenuHandle {
  show(): void;
}

export interface MenuAnchorProps {
  ref: Ref<MenuHandle>;
  items: { id: string; title: string; titleColor: string }[];
  onSelect(id: string): void;
}

export interface VolumeKeyEvent {
  /** 1: volume up. -1: volume down. */
  direction: 1 | -1;
  action: 'press' | 'repeat' | 'release';
}

export type HapticKind = 'step' | 'arrival' | 'rejection' | 'connectionLost';

export interface DisplayService {
  /** Sets the window brightness from 0 to 1. null follows the system setting. */
  setBrightness(brightness: number | null): void;
  setKeepAwake(isEnabled: boolean): void;
  /** Themes the window and the native surfaces that take no colours from props. */
  setWindowTheme(theme: {
    backgroundColor: string;
    isDark: boolean;
    isNavigationBarHidden: boolean;
  }): void;
}

/** Everything that the app needs from the platform. The entry point supplies it. */
export interface Services {
  serialPort: SerialPort;
  storage: KeyValueStorage;
  files: FileService;
  display: DisplayService;
  /** An invisible view at which the long-press menu opens. */
  MenuAnchor: ComponentType<MenuAnchorProps>;
  showToast(options: ToastOptions): void;
  /** The keys change the volume again once the listener is removed. */
  captureVolumeKeys(listener: (event: VolumeKeyEvent) => void): Unsubscribe;
  playHaptic(kind: HapticKind): void;
  announceToScreenReader(text: string): void;
  createId(): string;
  deviceLanguageCode: string | null;
}
