import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  label: string;
}

/** Shows a press by dimming. Android's ripple is not used, since it sparkles white from Android 12. */
export function Touchable({
  label,
  className = '',
  disabled,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      className={`active:opacity-60 ${disabled ? 'opacity-40' : 'opacity-100'} ${className}`}
      {...props}
    />
  );
}
