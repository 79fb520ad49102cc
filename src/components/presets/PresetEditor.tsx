import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { DraftProblem, PresetDraft } from '@/actions/presets';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { InlineMessage } from '@/components/InlineMessage';
import { NumberSheet } from '@/components/NumberSheet';
import { TextField } from '@/components/TextField';
import { ValueField } from '@/components/ValueField';
import { MAX_POSITION } from '@/focuser/limits';
import { formatSteps } from '@/helpers/format';
import { useAppContext, useStatus } from '@/hooks/useAppContext';
import { selectIsIdle } from '@/stores/status.store';

interface PresetEditorProps {
  initialDraft: PresetDraft;
  onClose(): void;
}

export function PresetEditor({
  initialDraft,
  onClose,
}: PresetEditorProps): ReactElement {
  const { t } = useTranslation();
  const { actions, stores } = useAppContext();
  const [draft, setDraft] = useState(initialDraft);
  const [problems, setProblems] = useState<DraftProblem[]>([]);
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const canUsePosition = useStatus(selectIsIdle);

  function updateDraft(changes: Partial<PresetDraft>): void {
    setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
    setProblems([]);
  }

  function getError(...fieldProblems: DraftProblem[]): string | undefined {
    const problem = fieldProblems.find((candidate) =>
      problems.includes(candidate),
    );
    return problem && t(`presets.problems.${problem}`);
  }

  function openKeypad(): void {
    Keyboard.dismiss();
    setIsKeypadOpen(true);
  }

  /** The recorded temperature belongs to the old position. */
  function applyTypedPosition(position: number): void {
    if (position !== draft.position) {
      updateDraft({ position, temperatureC: null });
    }
  }

  function applyCurrentPosition(): void {
    const { position, temperatureC } = stores.status.getState();
    updateDraft({ position, temperatureC });
  }

  function saveDraft(): void {
    const saveProblems = actions.presets.saveDraft(draft);
    setProblems(saveProblems);
    if (saveProblems.length === 0) onClose();
  }

  async function confirmDismiss(): Promise<void> {
    const confirmation = {
      title: t('presets.discardTitle'),
      confirmLabel: t('presets.discard'),
      isDestructive: true,
    };
    if (
      draft === initialDraft ||
      (await stores.overlays.getState().requestConfirmation(confirmation))
    ) {
      onClose();
    }
  }

  const positionError = getError('position');
  return (
    <>
      <Dialog
        title={t(draft.id ? 'presets.editTitle' : 'presets.addTitle')}
        onDismiss={() => void confirmDismiss()}
        buttons={
          <>
            <Button
              className="flex-1"
              label={t('common.cancel')}
              onPress={onClose}
            />
            <Button
              className="flex-1"
              variant="primary"
              label={t('common.save')}
              onPress={saveDraft}
            />
          </>
        }
      >
        <TextField
          label={t('presets.name')}
          initialText={initialDraft.name}
          error={getError('name', 'duplicateName', 'listFull')}
          onChangeText={(name) => updateDraft({ name })}
        />
        <View className="flex-row flex-wrap gap-2">
          <ValueField
            className="min-w-56 flex-1"
            label={t('presets.position')}
            caption={t('presets.position')}
            value={formatSteps(draft.position)}
            onPress={openKeypad}
          />
          {canUsePosition && (
            <Button
              className="grow"
              size="small"
              icon="crosshairs-gps"
              label={t('presets.useCurrentPosition')}
              onPress={applyCurrentPosition}
            />
          )}
        </View>
        {positionError !== undefined && (
          <InlineMessage color="error" text={positionError} />
        )}
        <TextField
          label={t('presets.note')}
          initialText={initialDraft.note}
          error={getError('note')}
          onChangeText={(note) => updateDraft({ note })}
        />
      </Dialog>
      {isKeypadOpen && (
        <NumberSheet
          title={t('presets.position')}
          initialValue={draft.position}
          range={{ min: 0, max: MAX_POSITION }}
          submitLabel={t('common.done')}
          onSubmit={applyTypedPosition}
          onClose={() => setIsKeypadOpen(false)}
        />
      )}
    </>
  );
}
