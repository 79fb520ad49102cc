import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/types';

const STORAGE_VERSION = 1;

const envelopeSchema = z.object({
  version: z.literal(STORAGE_VERSION),
  data: z.unknown(),
});

export interface ParsedValue<Value> {
  value: Value;
  /** False when some of the stored data had to be left out. */
  isComplete: boolean;
}

export type StorageProblem =
  { type: 'unreadable' } | { type: 'corrupt'; storedText: string };

export interface StorageOptions {
  storage: KeyValueStorage;
  onWriteFailed(): void;
}

interface PersistedStoreOptions<Value> extends StorageOptions {
  key: string;
  defaultValue: Value;
  /** May throw when nothing in `data` is usable. */
  parseData(data: unknown): ParsedValue<Value>;
  /** Combines the stored value with changes that were made before it could be read. */
  mergeChanges(storedValue: Value, changedValue: Value): Value;
}

export interface PersistedState<Value> {
  value: Value;
  problem: StorageProblem | null;
}

export interface PersistedStore<Value> extends Omit<
  StoreApi<PersistedState<Value>>,
  'setState'
> {
  getValue(): Value;
  /** Never rejects: a failure sets `problem`. Does nothing once a read has succeeded. */
  load(): Promise<void>;
  /** Changes the value at once. Resolves with whether it was also written. */
  setValue(value: Value): Promise<boolean>;
}

/**
 * A store that writes through to one storage key, and never overwrites text
 * that it has not read whole: an unread value is read and merged first, and a
 * corrupt one is copied to a backup key first.
 */
export function createPersistedStore<Value>(
  options: PersistedStoreOptions<Value>,
): PersistedStore<Value> {
  const { storage, key, defaultValue, parseData, mergeChanges, onWriteFailed } =
    options;
  const { setState, ...store } = createStore<PersistedState<Value>>(() => ({
    value: defaultValue,
    problem: null,
  }));
  let hasRead = false;
  let textToBackUp: string | null = null;
  let lastOperation: Promise<unknown> = Promise.resolve();

  function getValue(): Value {
    return store.getState().value;
  }

  function enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  function parseText(text: string | null): ParsedValue<Value> {
    if (text === null) return { value: defaultValue, isComplete: true };
    try {
      return parseData(envelopeSchema.parse(JSON.parse(text)).data);
    } catch {
      return { value: defaultValue, isComplete: false };
    }
  }

  async function readOnce(): Promise<void> {
    if (hasRead) return;
    const text = await storage.getItem(key);
    const { value, isComplete } = parseText(text);
    hasRead = true;
    textToBackUp = isComplete ? null : text;
    setState({
      value:
        getValue() === defaultValue ? value : mergeChanges(value, getValue()),
      problem:
        textToBackUp === null
          ? null
          : { type: 'corrupt', storedText: textToBackUp },
    });
  }

  async function writeValue(): Promise<void> {
    await readOnce();
    if (textToBackUp !== null) {
      await storage.setItem(`${key}.backup.${Date.now()}`, textToBackUp);
      textToBackUp = null;
    }
    await storage.setItem(
      key,
      JSON.stringify({ version: STORAGE_VERSION, data: getValue() }),
    );
  }

  async function persistValue(): Promise<boolean> {
    try {
      await enqueueOperation(writeValue);
      return true;
    } catch {
      onWriteFailed();
      return false;
    }
  }

  return {
    ...store,
    getValue,
    async load() {
      const hasUnwrittenChanges = !hasRead && getValue() !== defaultValue;
      try {
        await enqueueOperation(readOnce);
      } catch {
        setState({ problem: { type: 'unreadable' } });
        return;
      }
      if (hasUnwrittenChanges) await persistValue();
    },
    setValue(value) {
      setState({ value });
      return persistValue();
    },
  };
}
