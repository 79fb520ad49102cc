import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineMessage } from '@/components/InlineMessage';
import { LinkRow } from '@/components/LinkRow';
import { NumberSheet } from '@/components/NumberSheet';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { ValueField } from '@/components/ValueField';
import { isSafetyMaxAboveDeviceMax } from '@/focuser/limits';
import { formatSteps } from '@/helpers/format';
import { useAppContext, useLimits, useSetting } from '@/hooks/useAppContext';
import { type AppSettings, STEP_COUNT_RANGE } from '@/stores/settings.store';

const STEP_INDEXES = [0, 1, 2] as const;
type StepIndex = (typeof STEP_INDEXES)[number];

export function FocuserSection(): ReactElement {
  const { t } = useTranslation();
  const { actions, stores } = useAppContext();
  const limits = useLimits();
  const fixedSteps = useSetting('fixedSteps');
  const [editedIndex, setEditedIndex] = useState<StepIndex | null>(null);

  function saveStep(index: StepIndex, size: number): void {
    const nextSteps: AppSettings['fixedSteps'] = [...fixedSteps];
    nextSteps[index] = size;
    stores.settings.updateFields({ fixedSteps: nextSteps });
  }

  return (
    <Section title={t('settings.focuserSection')}>
      <RowGroup>
        <LinkRow
          label={t('safety.field')}
          value={
            limits.safetyMax === null
              ? t('control.notSet')
              : formatSteps(limits.safetyMax)
          }
          onPress={actions.safety.openSheet}
        />
        <View className="flex-row flex-wrap items-center gap-2 py-2">
          <Text className="grow">{t('settings.stepSizes')}</Text>
          <View className="flex-row gap-1.5">
            {STEP_INDEXES.map((index) => (
              <ValueField
                key={index}
                className="min-w-14"
                label={t('settings.stepSize', { number: index + 1 })}
                value={String(fixedSteps[index])}
                onPress={() => setEditedIndex(index)}
              />
            ))}
          </View>
        </View>
      </RowGroup>
      {isSafetyMaxAboveDeviceMax(limits) && (
        <InlineMessage
          color="warning"
          text={t('notices.deviceMaxLower', {
            deviceMax: formatSteps(limits.deviceMax),
          })}
        />
      )}
      {editedIndex !== null && (
        <NumberSheet
          title={t('settings.stepSize', { number: editedIndex + 1 })}
          initialValue={fixedSteps[editedIndex]}
          range={STEP_COUNT_RANGE}
          onSubmit={(size) => saveStep(editedIndex, size)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}
