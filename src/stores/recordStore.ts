import { z } from 'zod';

import {
  createPersistedStore,
  type ParsedValue,
  type PersistedStore,
  type StorageOptions,
} from './persistedStore';

type FieldSchemas<Value> = { [Field in keyof Value]: z.ZodType<Value[Field]> };

interface RecordStoreOptions<Value> extends StorageOptions {
  key: string;
  defaultValue: Value;
  fieldSchemas: FieldSchemas<Value>;
}

export interface RecordStore<Value> extends PersistedStore<Value> {
  /** Throws on a value that its field's schema rejects, and then changes nothing. */
  updateFields(changes: Partial<Value>): void;
}

const recordSchema = z.record(z.string(), z.unknown());

/** A persisted record whose fields are validated one by one, so that an invalid field costs only itself. */
export function createRecordStore<Value extends object>(
  options: RecordStoreOptions<Value>,
): RecordStore<Value> {
  const { defaultValue, fieldSchemas } = options;
  const fields = Object.keys(fieldSchemas) as (keyof Value & string)[];
  const changedFields = new Set<keyof Value>();

  function parseData(data: unknown): ParsedValue<Value> {
    const record = recordSchema.parse(data);
    const parsed = { value: { ...defaultValue }, isComplete: true };
    // A field that a later release adds is absent from older records, and takes its default.
    for (const field of fields.filter((name) => name in record)) {
      const result = fieldSchemas[field].safeParse(record[field]);
      if (result.success) parsed.value[field] = result.data;
      else parsed.isComplete = false;
    }
    return parsed;
  }

  function mergeChanges(storedValue: Value, changedValue: Value): Value {
    const merged = { ...storedValue };
    for (const field of changedFields) merged[field] = changedValue[field];
    return merged;
  }

  const store = createPersistedStore({ ...options, parseData, mergeChanges });

  return {
    ...store,
    updateFields(changes) {
      const value = store.getValue();
      const givenFields = fields.filter((field) => field in changes);
      givenFields.forEach((field) => fieldSchemas[field].parse(changes[field]));
      // A field set to its default must also win over a stored value that is read later.
      givenFields.forEach((field) => changedFields.add(field));
      if (givenFields.some((field) => changes[field] !== value[field])) {
        void store.setValue({ ...value, ...changes });
      }
    },
  };
}
