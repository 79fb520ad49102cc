import { escapeControlCharacters, formatFileTimestamp } from '@/helpers/format';
import { serializePresetFile } from '@/presets/presetFile';
import { sortPresets } from '@/presets/presetNames';
import type { LogEntry } from '@/stores/serialLog.store';

import { confirmBrightScreen, showToast } from './feedback';
import type { ActionDependencies } from './types';

const MIME_TYPES = { json: 'application/json', txt: 'text/plain' };

export interface FileExportActions {
  exportPresets(): Promise<void>;
  /** Saves stored presets that could not be parsed, exactly as they were found. */
  exportCorruptPresets(storedText: string): Promise<void>;
  exportSerialLog(entries: LogEntry[]): Promise<void>;
}

function formatLogLine({ timeMs, kind, text }: LogEntry): string {
  return `${new Date(timeMs).toISOString()} ${kind.padEnd(8)} ${escapeControlCharacters(text)}\n`;
}

export function createFileExportActions(
  dependencies: ActionDependencies,
): FileExportActions {
  const { services, stores, t } = dependencies;

  async function saveFile(
    baseName: string,
    extension: keyof typeof MIME_TYPES,
    text: string,
  ): Promise<void> {
    if (!(await confirmBrightScreen(dependencies, 'filePicker'))) return;
    const name = `drawtube-${baseName}-${formatFileTimestamp(Date.now())}.${extension}`;
    try {
      const isSaved = await services.files.saveFile(
        name,
        MIME_TYPES[extension],
        text,
      );
      if (isSaved) showToast(dependencies, t('files.saved', { name }));
    } catch {
      showToast(dependencies, t('files.saveFailed'));
    }
  }

  return {
    exportPresets: () =>
      saveFile(
        'presets',
        'json',
        serializePresetFile(sortPresets(stores.presets.getValue())),
      ),
    exportCorruptPresets: (storedText) =>
      saveFile('damaged-presets', 'txt', storedText),
    exportSerialLog: (entries) =>
      saveFile(
        'serial-log',
        'txt',
        entries.map(formatLogLine).reverse().join(''),
      ),
  };
}
