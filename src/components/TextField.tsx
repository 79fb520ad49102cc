import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { maskEmoji } from '@/helpers/maskEmoji';
import { usePalette, useSetting } from '@/hooks/useAppContext';
import { useTextInputProps } from '@/hooks/useTextInputProps';

import { InlineMessage } from './InlineMessage';
import { Text } from './Text';

interface TextFieldProps {
  label: string;
  /** Shows the label inside the empty field instead of above it. */
  isLabelInline?: boolean;
  initialText?: string;
  error?: string;
  onChangeText(text: string): void;
}

export function TextField({
  label,
  isLabelInline = false,
  initialText = '',
  error,
  onChangeText,
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  // Held here: a value from outside the dialog's portal arrives a render late, which breaks Korean composition.
  const [text, setText] = useState(initialText);
  const [isFocused, setIsFocused] = useState(false);
  // Editing needs the real text, and the system keyboard is lit by then anyway.
  const isMasked = useSetting('theme') === 'red' && !isFocused;

  function handleChangeText(nextText: string): void {
    setText(nextText);
    onChangeText(nextText);
  }

  return (
    <View className="gap-1.5">
      {!isLabelInline && (
        <Text variant="caption" color="muted">
          {label}
        </Text>
      )}
      <TextInput
        {...useTextInputProps()}
        value={isMasked ? maskEmoji(text) : text}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onChangeText={handleChangeText}
        mode="outlined"
        aria-label={label}
        placeholder={isLabelInline ? label : undefined}
        error={error !== undefined}
        autoCorrect={false}
        returnKeyType="done"
        style={{ height: 48, backgroundColor: palette.field }}
        outlineStyle={{ borderRadius: 10, borderWidth: 1 }}
      />
      {error !== undefined && <InlineMessage color="error" text={error} />}
    </View>
  );
}
