import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineMessage } from '@/components/InlineMessage';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { APPROACH_DIRECTIONS, hasFirmwareBacklash } from '@/focuser/backlash';
import { formatSteps } from '@/helpers/format';
import { useSetting, useStatus, useStores } from '@/hooks/useAppContext';
import { BACKLASH_RANGE } from '@/stores/settings.store';

import { NumberRow } from './NumberRow';
import { OptionRow } from './OptionRow';

export function BacklashSection(): ReactElement {
  const { t } = useTranslation();
  const { updateFields } = useStores().settings;
  const stepCount = useSetting('backlashSteps');
  const selectedDirection = useSetting('approachDirection');
  const isLeftToFirmware = useStatus(hasFirmwareBacklash);

  return (
    <Section title={t('settings.backlashSection')}>
      <RowGroup>
        <NumberRow
          title={t('settings.backlash')}
          valueText={
            stepCount === 0
              ? t('common.off')
              : t('common.steps', { value: formatSteps(stepCount) })
          }
          initialValue={stepCount}
          range={BACKLASH_RANGE}
          onSubmit={(backlashSteps) => updateFields({ backlashSteps })}
        />
        <OptionRow
          label={t('settings.approach')}
          values={APPROACH_DIRECTIONS}
          selectedValue={selectedDirection}
          formatValue={(direction) =>
            t(`settings.approachDirection.${direction}`)
          }
          onSelect={(approachDirection) => updateFields({ approachDirection })}
        />
      </RowGroup>
      {isLeftToFirmware ? (
        <InlineMessage color="warning" text={t('settings.firmwareBacklash')} />
      ) : (
        <InlineMessage text={t('settings.backlashHint')} />
      )}
    </Section>
  );
}
