import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  disabled?: boolean;
}

/** Draws its own switch, because the platform's has greys that no prop replaces. */
export function SwitchRow({
  label,
  isOn,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  const track = isOn
    ? 'items-end border-primaryOutline bg-primary'
    : 'items-start border-faint bg-control';
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      className="min-h-[52px] flex-row items-center gap-3 py-2"
    >
      <Text className="flex-1">{label}</Text>
      <View
        className={`h-[30px] w-[50px] justify-center rounded-full border px-1 ${track}`}
      >
        <View
          className={`rounded-full ${isOn ? 'h-[22px] w-[22px] bg-onFill' : 'ml-0.5 h-4 w-4 bg-faint'}`}
        />
      </View>
    </Touchable>
  );
}
