import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DetailCard } from '@/components/DetailCard';
import { Dialog } from '@/components/Dialog';
import { SwitchRow } from '@/components/SwitchRow';
import { formatSteps, joinParts } from '@/helpers/format';
import type { NameClash } from '@/presets/mergePresets';

export interface NameClashDialogProps {
  clashes: NameClash[];
  /** Receives the clashes to replace, or null when the import is cancelled. */
  onResolve(replacements: NameClash[] | null): void;
}

export function NameClashDialog({
  clashes,
  onResolve,
}: NameClashDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const [replacements, setReplacements] = useState<NameClash[]>([]);
  const [appliesToAll, setAppliesToAll] = useState(false);
  const clash = clashes[index];
  if (!clash) return null;

  function answerClash(shouldReplace: boolean): void {
    const nextIndex = appliesToAll ? clashes.length : index + 1;
    const nextReplacements = shouldReplace
      ? [...replacements, ...clashes.slice(index, nextIndex)]
      : replacements;
    if (nextIndex === clashes.length) return onResolve(nextReplacements);
    setReplacements(nextReplacements);
    setIndex(nextIndex);
  }

  return (
    <Dialog
      title={t('presetImport.clashTitle')}
      message={joinParts(
        clash.existing.name,
        clashes.length > 1 &&
          t('presetImport.clashProgress', {
            number: index + 1,
            total: clashes.length,
          }),
      )}
      onDismiss={() => onResolve(null)}
      buttons={
        <>
          <Button
            className="min-w-28 flex-auto"
            label={t('presetImport.replace')}
            onPress={() => answerClash(true)}
          />
          <Button
            className="min-w-28 flex-auto"
            variant="primary"
            label={t('presetImport.keepBoth')}
            onPress={() => answerClash(false)}
          />
          <Button
            className="min-w-40 flex-auto"
            label={t('presetImport.cancel')}
            onPress={() => onResolve(null)}
          />
        </>
      }
    >
      <DetailCard
        details={[
          [
            t('presetImport.existingPosition'),
            formatSteps(clash.existing.position),
          ],
          [
            t('presetImport.incomingPosition'),
            formatSteps(clash.incoming.position),
          ],
        ]}
      />
      {index < clashes.length - 1 && (
        <SwitchRow
          label={t('presetImport.applyToAll')}
          isOn={appliesToAll}
          onChange={setAppliesToAll}
        />
      )}
    </Dialog>
  );
}
