import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { usePalette } from '@/hooks/useAppContext';
import type { NumberEntry } from '@/hooks/useNumberEntry';
import { useTextInputProps } from '@/hooks/useTextInputProps';
import { FONT_FAMILIES } from '@/theme/fonts';

import { CONTROL_FONT_SCALE_LIMIT, Text } from './Text';

interface NumberInputProps {
  label: string;
  caption: string;
  entry: NumberEntry;
  hasError: boolean;
  onSubmit(): void;
}

/** A real text input, for hardware keyboards and TalkBack, that never opens the system keyboard. */
export function NumberInput({
  label,
  caption,
  entry,
  hasError,
  onSubmit,
}: NumberInputProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      className={`h-[60px] flex-row items-center gap-2 rounded-control border bg-field px-3.5 ${hasError ? 'border-error' : 'border-accent'}`}
    >
      <Text variant="caption" color="muted" numberOfLines={1}>
        {caption}
      </Text>
      <TextInput
        {...useTextInputProps()}
        aria-label={label}
        value={entry.displayText}
        onChangeText={entry.setText}
        onSubmitEditing={onSubmit}
        showSoftInputOnFocus={false}
        selectTextOnFocus
        inputMode="numeric"
        maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
        className="h-full min-w-0 flex-1 p-0"
        style={{
          color: palette.text,
          fontFamily: FONT_FAMILIES.semibold,
          fontSize: 26,
          textAlign: 'right',
        }}
      />
    </View>
  );
}
