import type { TFunction } from 'i18next';

import { formatSteps } from './format';

export function describePositionChange(
  change: { storedPosition: number; reportedPosition: number },
  t: TFunction,
): string {
  return t('notices.positionChangedTitle', {
    storedPosition: formatSteps(change.storedPosition),
    reportedPosition: formatSteps(change.reportedPosition),
  });
}
