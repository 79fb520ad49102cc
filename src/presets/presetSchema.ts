import { z } from 'zod';

import { MAX_POSITION } from '@/focuser/limits';

export const MAX_NAME_LENGTH = 40;
const MAX_NOTE_LENGTH = 200;
/** Keeps the one stored value under the 2 MB row size of Android's SQLite cursor. */
export const MAX_PRESET_COUNT = 1000;

/** Counts code points, so that an emoji is one character. */
function hasMaxLength(maxLength: number): (text: string) => boolean {
  return (text) => [...text].length <= maxLength;
}

/** Also accepts a space for the "T" and an offset without its colon, as scripts often write them. */
const timestampSchema = z
  .string()
  .transform((text) =>
    text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
  )
  .pipe(z.iso.datetime({ offset: true, local: true }))
  .nullish();

/** Validates the form, storage and files. Only name and position are required; unknown fields are dropped. */
const presetInputSchema = z.object({
  id: z.uuid().nullish().catch(null),
  name: z
    .string()
    .trim()
    .normalize('NFC')
    .min(1)
    .refine(hasMaxLength(MAX_NAME_LENGTH)),
  position: z.int().min(0).max(MAX_POSITION),
  note: z.string().refine(hasMaxLength(MAX_NOTE_LENGTH)).nullish(),
  temperatureC: z.number().nullish(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type PresetInput = z.infer<typeof presetInputSchema>;

export interface Preset {
  id: string;
  name: string;
  position: number;
  note: string;
  /** The focuser's temperature when the position was recorded. */
  temperatureC?: number;
  createdAt: string;
  updatedAt: string;
}

/** "entry": the value is not an object at all. */
export type InvalidField = Exclude<keyof PresetInput, 'id'> | 'entry';

type ParseResult = { input: PresetInput } | { invalidFields: InvalidField[] };

export function parsePresetInput(value: unknown): ParseResult {
  const result = presetInputSchema.safeParse(value);
  if (result.success) return { input: result.data };
  const fields = result.error.issues.map(
    ({ path }) => (path[0] ?? 'entry') as InvalidField,
  );
  return { invalidFields: [...new Set(fields)] };
}

/** Fills the optional fields of `input`. */
export function createPreset(input: PresetInput, id: string): Preset {
  const createdAt = input.createdAt ?? new Date().toISOString();
  return {
    id,
    name: input.name,
    position: input.position,
    note: input.note ?? '',
    ...(typeof input.temperatureC === 'number' && {
      temperatureC: input.temperatureC,
    }),
    createdAt,
    updatedAt: input.updatedAt ?? createdAt,
  };
}

export interface SkippedEntry {
  /** 0-based index in the list that was parsed. */
  index: number;
  name: string | null;
  invalidFields: InvalidField[];
}

export interface ParsedEntries {
  inputs: PresetInput[];
  skippedEntries: SkippedEntry[];
}

const entryNameSchema = z.object({ name: z.string().trim().min(1) });

export function parsePresetEntries(entries: unknown[]): ParsedEntries {
  const parsed: ParsedEntries = { inputs: [], skippedEntries: [] };
  entries.forEach((entry, index) => {
    const result = parsePresetInput(entry);
    if ('input' in result) {
      parsed.inputs.push(result.input);
      return;
    }
    const name =
      entryNameSchema.safeParse(entry).data?.name.slice(0, MAX_NAME_LENGTH) ??
      null;
    parsed.skippedEntries.push({ index, name, ...result });
  });
  return parsed;
}
