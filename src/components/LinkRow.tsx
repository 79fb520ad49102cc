import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LinkRowProps {
  label: string;
  value?: string;
  onPress(): void;
  disabled?: boolean;
}

/** A row that opens a sheet or a screen. */
export function LinkRow({
  label,
  value,
  ...props
}: LinkRowProps): ReactElement {
  return (
    <Touchable
      {...props}
      label={label}
      aria-valuetext={value}
      className="min-h-[52px] flex-row items-center gap-2 py-2"
    >
      <Text className="flex-1">{label}</Text>
      {value !== undefined && <Text variant="bodyStrong">{value}</Text>}
      <Icon name="chevron-right" color="muted" size={20} />
    </Touchable>
  );
}
