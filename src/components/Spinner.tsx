import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/hooks/useAppContext';

export function Spinner(): ReactElement {
  return (
    <ActivityIndicator aria-hidden size={20} color={usePalette().accent} />
  );
}
