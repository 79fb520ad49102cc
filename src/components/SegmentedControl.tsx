import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: Option<Value>[];
  selectedValue: Value | undefined;
  onSelect(value: Value): void;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
  disabled,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-card border border-border bg-field p-[3px]"
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        const color = isSelected ? 'onFill' : 'muted';
        const surface = isSelected
          ? 'border-primaryOutline bg-primary'
          : 'border-field';
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onSelect(option.value)}
            className={`h-12 min-w-12 flex-auto flex-row items-center justify-center gap-1.5 rounded-[9px] border px-1 ${surface}`}
          >
            {option.icon && <Icon name={option.icon} color={color} size={17} />}
            <Text
              variant="bodyStrong"
              color={color}
              numberOfLines={1}
              className="shrink"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
