import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getEffectiveMax, validateTarget } from '@/focuser/limits';
import { describeRejection } from '@/helpers/describeRejection';
import { formatSteps } from '@/helpers/format';
import { useLimits, useStatus } from '@/hooks/useAppContext';

import { NumberSheet, type NumberSheetProps } from './NumberSheet';

type TargetSheetProps = Pick<
  NumberSheetProps,
  'title' | 'initialValue' | 'submitLabel' | 'onSubmit' | 'onClose'
>;

/** Edits a position within the limits. Open it through `safety.requireSafetyMax`. */
export function TargetSheet(props: TargetSheetProps): ReactElement {
  const { t } = useTranslation();
  const limits = useLimits();
  const position = useStatus((status) => status.position);

  return (
    <NumberSheet
      {...props}
      caption={t('control.now', { position: formatSteps(position) })}
      range={{ min: 0, max: getEffectiveMax(limits) ?? 0 }}
      describeExcess={(target) =>
        describeRejection(
          validateTarget(target, limits) ?? { code: 'safetyMaxUnset' },
          t,
        )
      }
    />
  );
}
