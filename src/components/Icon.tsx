import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import { usePalette } from '@/hooks/useAppContext';
import type { ColorToken } from '@/theme/palettes';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  color?: ColorToken;
  size?: number;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  name,
  color = 'text',
  size = 22,
}: IconProps): ReactElement {
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={usePalette()[color]}
    />
  );
}
