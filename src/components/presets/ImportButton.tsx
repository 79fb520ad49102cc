import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportResult } from '@/actions/presetImport';
import { Button } from '@/components/Button';
import { useActions } from '@/hooks/useAppContext';
import type { NameClash } from '@/presets/mergePresets';

import { ImportResultDialog } from './ImportResultDialog';
import { NameClashDialog, type NameClashDialogProps } from './NameClashDialog';

export function ImportButton(): ReactElement {
  const { t } = useTranslation();
  const { importPresets } = useActions();
  const [isImporting, setIsImporting] = useState(false);
  const [clashQuestion, setClashQuestion] =
    useState<NameClashDialogProps | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);

  async function resolveClashes(
    clashes: NameClash[],
  ): Promise<NameClash[] | null> {
    const replacements = await new Promise<NameClash[] | null>((onResolve) =>
      setClashQuestion({ clashes, onResolve }),
    );
    setClashQuestion(null);
    return replacements;
  }

  async function runImport(): Promise<void> {
    setIsImporting(true);
    setResult(await importPresets(resolveClashes));
    setIsImporting(false);
  }

  return (
    <>
      <Button
        size="small"
        icon="tray-arrow-down"
        label={t('presets.import')}
        disabled={isImporting}
        onPress={() => void runImport()}
      />
      {clashQuestion && <NameClashDialog {...clashQuestion} />}
      {result && (
        <ImportResultDialog result={result} onClose={() => setResult(null)} />
      )}
    </>
  );
}
