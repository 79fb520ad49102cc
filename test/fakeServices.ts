import { randomUUID } from 'node:crypto';

import type {
  HapticKind,
  KeyValueStorage,
  Services,
  ToastOptions,
  VolumeKeyEvent,
} from '@/services/types';

import type { FakeSerialPort } from '../dev/FakeSerialPort';

export class MemoryStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  failsReads = false;
  failsWrites = false;

  /** `values` maps each key to the data that an earlier run stored. */
  constructor(values: Record<string, unknown> = {}) {
    for (const [key, data] of Object.entries(values)) {
      this.items.set(key, JSON.stringify({ version: 1, data }));
    }
  }

  async getItem(key: string): Promise<string | null> {
    if (this.failsReads) throw new Error(`getItem(${key}) failed`);
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.failsWrites) throw new Error(`setItem(${key}) failed`);
    this.items.set(key, value);
  }

  getData(key: string): unknown {
    return JSON.parse(this.items.get(key) ?? '{}').data;
  }
}

/** What the app asked of the phone, and what the phone will answer. */
export class FakePhone {
  readonly toasts: ToastOptions[] = [];
  readonly haptics: HapticKind[] = [];
  readonly announcements: string[] = [];
  readonly savedFiles: { name: string; text: string }[] = [];
  /** null cancels the picker. */
  fileToPick: Uint8Array | null = null;
  saveOutcome: 'saved' | 'cancelled' | 'failed' = 'saved';
  brightness: number | null = null;
  isKeptAwake = false;
  windowTheme: unknown = null;
  volumeKeyListener: ((event: VolumeKeyEvent) => void) | null = null;

  get lastToastText(): string | undefined {
    return this.toasts.at(-1)?.text;
  }
}

export function createFakeServices(
  serialPort: FakeSerialPort,
  storage: MemoryStorage,
  phone = new FakePhone(),
): Services {
  return {
    serialPort,
    storage,
    files: {
      async pickFile() {
        const bytes = phone.fileToPick;
        return bytes && { size: bytes.length, readBytes: async () => bytes };
      },
      async saveFile(name, _mimeType, text) {
        if (phone.saveOutcome === 'failed') {
          throw new Error(`saveFile(${name}) failed`);
        }
        if (phone.saveOutcome === 'saved') {
          phone.savedFiles.push({ name, text });
        }
        return phone.saveOutcome === 'saved';
      },
    },
    display: {
      setBrightness: (brightness) => (phone.brightness = brightness),
      setKeepAwake: (isEnabled) => (phone.isKeptAwake = isEnabled),
      setWindowTheme: (theme) => (phone.windowTheme = theme),
    },
    MenuAnchor: () => null,
    showToast: (options) => phone.toasts.push(options),
    captureVolumeKeys(listener) {
      phone.volumeKeyListener = listener;
      return () => (phone.volumeKeyListener = null);
    },
    playHaptic: (kind) => phone.haptics.push(kind),
    announceToScreenReader: (text) => phone.announcements.push(text),
    createId: randomUUID,
    deviceLanguageCode: 'en',
  };
}
