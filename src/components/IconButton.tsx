import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isPlain?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  isPlain = false,
  ...props
}: IconButtonProps): ReactElement {
  const surface = isPlain ? '' : 'border border-controlOutline bg-control';
  return (
    <Touchable
      {...props}
      className={`h-12 w-12 items-center justify-center rounded-control ${surface}`}
    >
      <Icon name={icon} />
    </Touchable>
  );
}
