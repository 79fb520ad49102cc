import { z } from 'zod';

import { APPROACH_DIRECTIONS } from '@/focuser/backlash';
import { MAX_POSITION } from '@/focuser/limits';
import { LANGUAGES } from '@/i18n/languages';
import { THEME_NAMES } from '@/theme/palettes';

import type { StorageOptions } from './persistedStore';
import { createRecordStore, type RecordStore } from './recordStore';

export const STEP_COUNT_RANGE = { min: 1, max: MAX_POSITION };
export const BACKLASH_RANGE = { min: 0, max: 10_000 };
export const NIGHT_BRIGHTNESS_PERCENTS = [2, 5, 10, 25, 50] as const;

const stepCountSchema = z
  .int()
  .min(STEP_COUNT_RANGE.min)
  .max(STEP_COUNT_RANGE.max);

const settingsSchema = z.object({
  safetyMax: stepCountSchema.nullable(),
  /** A maximum entered in demo mode describes no real telescope. */
  isSafetyMaxFromDemo: z.boolean(),
  safetyAcknowledged: z.boolean(),
  fixedSteps: z.tuple([stepCountSchema, stepCountSchema, stepCountSchema]),
  customStep: stepCountSchema,
  backlashSteps: z.int().min(BACKLASH_RANGE.min).max(BACKLASH_RANGE.max),
  approachDirection: z.enum(APPROACH_DIRECTIONS),
  theme: z.enum(THEME_NAMES),
  nightBrightnessPercent: z.literal(NIGHT_BRIGHTNESS_PERCENTS),
  language: z.enum(LANGUAGES),
  hapticsEnabled: z.boolean(),
  demoMode: z.boolean(),
});

export type AppSettings = z.infer<typeof settingsSchema>;

export function createSettingsStore(
  options: StorageOptions,
  deviceLanguageCode: string | null,
): RecordStore<AppSettings> {
  return createRecordStore<AppSettings>({
    ...options,
    key: 'appSettings',
    fieldSchemas: settingsSchema.shape,
    defaultValue: {
      safetyMax: null,
      isSafetyMaxFromDemo: false,
      safetyAcknowledged: false,
      fixedSteps: [10, 100, 1000],
      customStep: 50,
      backlashSteps: 0,
      approachDirection: 'increasing',
      theme: 'dark',
      nightBrightnessPercent: 10,
      language:
        LANGUAGES.find((language) => language === deviceLanguageCode) ?? 'en',
      hapticsEnabled: true,
      demoMode: false,
    },
  });
}
