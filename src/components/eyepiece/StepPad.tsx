import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatStep } from '@/helpers/format';
import { useActions, useStatus } from '@/hooks/useAppContext';
import { selectIsOnline } from '@/stores/status.store';

const HOLD_DELAY_MS = 400;

/** A tap moves one step, and a hold repeats it. `onPressOut` also fires for a cancelled touch. */
export function StepPad({ step }: { step: number }): ReactElement {
  const { t } = useTranslation();
  const { movement } = useActions();
  const isOnline = useStatus(selectIsOnline);

  return (
    <Touchable
      label={formatStep(step)}
      disabled={!isOnline}
      delayLongPress={HOLD_DELAY_MS}
      onPress={() => movement.moveBy(step)}
      onLongPress={() => movement.startHold(step)}
      onPressOut={movement.endHold}
      className="flex-1 items-center justify-center rounded-sheet border border-border bg-surface px-2"
    >
      <Icon name={step > 0 ? 'plus' : 'minus'} color="accent" size={72} />
      <Text variant="heading" isNumeric>
        {formatStep(step)}
      </Text>
      <Text variant="caption" color="muted" className="text-center">
        {t(step > 0 ? 'eyepiece.upHint' : 'eyepiece.downHint')}
      </Text>
    </Touchable>
  );
}
