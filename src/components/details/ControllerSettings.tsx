import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineMessage } from '@/components/InlineMessage';
import { LinkRow } from '@/components/LinkRow';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TargetSheet } from '@/components/TargetSheet';
import { MOTOR_SPEEDS } from '@/focuser/protocol';
import { describePositionChange } from '@/helpers/describePositionChange';
import { formatSteps } from '@/helpers/format';
import { useActions, useStatus } from '@/hooks/useAppContext';
import { selectIsIdle } from '@/stores/status.store';

/** The only two controller settings that the app writes. */
export function ControllerSettings(): ReactElement {
  const { t } = useTranslation();
  const { controller, safety } = useActions();
  const isIdle = useStatus(selectIsIdle);
  const speedIndex = useStatus((status) => status.speed);
  const position = useStatus((status) => status.position);
  const positionChange = useStatus((status) => status.positionChange);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hint = isIdle ? undefined : t('details.idleOnly');

  return (
    <>
      <Section title={t('details.countSection')} hint={hint}>
        <RowGroup>
          <LinkRow
            label={t('details.setPosition')}
            value={formatSteps(position)}
            disabled={!isIdle}
            onPress={() => setIsSheetOpen(safety.requireSafetyMax())}
          />
        </RowGroup>
        {positionChange && (
          <InlineMessage
            color="warning"
            text={describePositionChange(positionChange, t)}
          />
        )}
        <InlineMessage text={t('details.setPositionHint')} />
      </Section>
      <Section title={t('details.speedSection')} hint={hint}>
        <SegmentedControl
          label={t('details.speedSection')}
          options={MOTOR_SPEEDS.map((speed) => ({
            value: speed,
            label: t(`details.speed.${speed}`),
          }))}
          selectedValue={
            speedIndex === null ? undefined : MOTOR_SPEEDS[speedIndex]
          }
          disabled={!isIdle}
          onSelect={(speed) => void controller.setSpeed(speed)}
        />
      </Section>
      {isSheetOpen && (
        <TargetSheet
          title={t('details.setPosition')}
          initialValue={null}
          submitLabel={t('common.continue')}
          onSubmit={(value) => void controller.confirmSetPosition(value)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
