import { useTranslation } from 'react-i18next';

import { formatSteps } from '@/helpers/format';
import { selectIsStale } from '@/stores/status.store';

import { useStatus } from './useAppContext';

/** Returns "Idle", "Moving", "Moving → 12,400" or "Last known". */
export function useMotionLabel(): string {
  const { t } = useTranslation();
  const isStale = useStatus(selectIsStale);
  const moving = useStatus((status) => status.moving);
  const targetPosition = useStatus((status) => status.targetPosition);

  if (isStale) return t('control.lastKnown');
  if (!moving) return t('control.idle');
  return targetPosition === null
    ? t('control.moving')
    : t('control.movingTo', { target: formatSteps(targetPosition) });
}
