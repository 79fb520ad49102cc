import { z } from 'zod';

import {
  MAX_PRESET_COUNT,
  type ParsedEntries,
  parsePresetEntries,
  type Preset,
} from './presetSchema';

const FILE_FORMAT = 'focuser-presets';
const FILE_VERSION = 1;
export const MAX_FILE_BYTES = 5 * 1024 * 1024;

export type ImportErrorCode =
  | 'tooLarge'
  | 'notUtf8'
  | 'notJson'
  | 'wrongFormat'
  | 'newerVersion'
  | 'tooManyPresets';

const headerSchema = z.object({
  format: z.literal(FILE_FORMAT),
  version: z.int().min(1),
});
const bodySchema = z.object({ presets: z.array(z.unknown()) });

export function serializePresetFile(presets: Preset[]): string {
  const file = {
    format: FILE_FORMAT,
    version: FILE_VERSION,
    exportedAt: new Date().toISOString(),
    presets,
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}

/** Never throws. */
export function parsePresetFile(
  bytes: Uint8Array,
): ParsedEntries | { errorCode: ImportErrorCode } {
  if (bytes.length > MAX_FILE_BYTES) return { errorCode: 'tooLarge' };

  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    return { errorCode: error instanceof SyntaxError ? 'notJson' : 'notUtf8' };
  }

  const header = headerSchema.safeParse(json).data;
  if (header && header.version > FILE_VERSION) {
    return { errorCode: 'newerVersion' };
  }
  const body = bodySchema.safeParse(json).data;
  if (!header || !body) return { errorCode: 'wrongFormat' };
  if (body.presets.length > MAX_PRESET_COUNT) {
    return { errorCode: 'tooManyPresets' };
  }
  return parsePresetEntries(body.presets);
}
