import type { TFunction } from 'i18next';

import type { MoveRejection } from '@/focuser/limits';

import { formatSteps } from './format';

export function describeRejection(
  rejection: MoveRejection,
  t: TFunction,
): string {
  switch (rejection.code) {
    case 'belowZero':
      return t('rejection.belowZero', {
        target: formatSteps(rejection.target),
      });
    case 'aboveSafetyMax':
    case 'aboveDeviceMax':
      return t(`rejection.${rejection.code}`, {
        target: formatSteps(rejection.target),
        limit: formatSteps(rejection.limit),
      });
    case 'positionAboveLimit':
      return t('rejection.positionAboveLimit', {
        limit: formatSteps(rejection.limit),
      });
    default:
      return t(`rejection.${rejection.code}`);
  }
}
