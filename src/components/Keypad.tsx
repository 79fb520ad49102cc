import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from './Icon';
import { KeyButton } from './KeyButton';
import { Text } from './Text';

const DIGIT_ROWS = ['123', '456', '789'];

const TALL_WINDOW_HEIGHT = 720;

interface KeypadProps {
  onDigit(digit: string): void;
  onBackspace(): void;
  onClear(): void;
}

/** Replaces the system keyboard, which cannot be dimmed to red. */
export function Keypad({
  onDigit,
  onBackspace,
  onClear,
}: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const isShort = useWindowDimensions().height < TALL_WINDOW_HEIGHT;
  const row = `flex-row gap-2 ${isShort ? 'h-12' : 'h-14'}`;

  function renderDigit(digit: string): ReactElement {
    return (
      <KeyButton key={digit} label={digit} onPress={() => onDigit(digit)}>
        <Text variant="heading" isNumeric>
          {digit}
        </Text>
      </KeyButton>
    );
  }

  return (
    <View className="gap-2">
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} className={row}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View className={row}>
        <KeyButton label={t('keypad.clear')} onPress={onClear}>
          <Text variant="heading" isNumeric>
            C
          </Text>
        </KeyButton>
        {renderDigit('0')}
        <KeyButton label={t('keypad.backspace')} onPress={onBackspace}>
          <Icon name="backspace-outline" />
        </KeyButton>
      </View>
    </View>
  );
}
