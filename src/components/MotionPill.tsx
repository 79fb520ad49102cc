import type { ReactElement } from 'react';

import { useStatus } from '@/hooks/useAppContext';
import { useMotionLabel } from '@/hooks/useMotionLabel';

import { StatusPill } from './StatusPill';

export function MotionPill(): ReactElement {
  const moving = useStatus((status) => status.moving);
  return (
    <StatusPill label={useMotionLabel()} dotColor={moving ? 'accent' : null} />
  );
}
