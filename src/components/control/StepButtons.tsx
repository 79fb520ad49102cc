import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { KeyButton } from '@/components/KeyButton';
import { NumberSheet } from '@/components/NumberSheet';
import { Text } from '@/components/Text';
import { ValueField } from '@/components/ValueField';
import { getEffectiveMax, MAX_POSITION } from '@/focuser/limits';
import { formatStep } from '@/helpers/format';
import {
  useAppContext,
  useLimits,
  useSetting,
  useStatus,
} from '@/hooks/useAppContext';
import { selectIsOnline } from '@/stores/status.store';

export function StepButtons({
  rowClassName,
}: {
  rowClassName: string;
}): ReactElement {
  const { t } = useTranslation();
  const { actions, stores } = useAppContext();
  const { moveBy } = actions.movement;
  const disabled = !useStatus(selectIsOnline);
  const fixedSteps = useSetting('fixedSteps');
  const customStep = useSetting('customStep');
  const effectiveMax = getEffectiveMax(useLimits());
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {[1, -1].map((direction) => (
        <View key={direction} className={rowClassName}>
          {fixedSteps.map((size, index) => (
            <KeyButton
              key={index}
              label={formatStep(direction * size)}
              disabled={disabled}
              onPress={() => moveBy(direction * size)}
            >
              <Text variant="label" isNumeric adjustsFontSizeToFit>
                {formatStep(direction * size)}
              </Text>
            </KeyButton>
          ))}
        </View>
      ))}
      <View className={rowClassName}>
        <KeyButton
          label={t('control.customStepDown')}
          disabled={disabled}
          onPress={() => moveBy(-customStep)}
        >
          <Icon name="minus" />
        </KeyButton>
        <View className="flex-1">
          <ValueField
            className="flex-1"
            label={t('control.customStep')}
            caption={t('control.step')}
            value={String(customStep)}
            disabled={disabled}
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
        <KeyButton
          label={t('control.customStepUp')}
          disabled={disabled}
          onPress={() => moveBy(customStep)}
        >
          <Icon name="plus" />
        </KeyButton>
      </View>
      {isSheetOpen && (
        <NumberSheet
          title={t('control.customStep')}
          initialValue={customStep}
          range={{ min: 1, max: effectiveMax ?? MAX_POSITION }}
          onSubmit={(value) =>
            stores.settings.updateFields({ customStep: value })
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
