import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { usePalette } from '@/hooks/useAppContext';
import { FONT_FAMILIES } from '@/theme/fonts';
import type { ColorToken } from '@/theme/palettes';

import { Icon, type IconName } from './Icon';
import { CONTROL_FONT_SCALE_LIMIT } from './Text';

const VARIANTS = {
  primary: { fill: 'primary', outline: 'primaryOutline', content: 'onFill' },
  danger: { fill: 'danger', outline: 'dangerOutline', content: 'onFill' },
  neutral: { fill: 'control', outline: 'controlOutline', content: 'text' },
} satisfies Record<string, Record<string, ColorToken>>;

const SIZES = {
  small: { height: 48, fontSize: 15 },
  regular: { height: 52, fontSize: 17 },
};

/** Above this font scale, the label takes the icon's room. */
const MAX_FONT_SCALE_WITH_ICON = 1.1;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'neutral',
  size = 'regular',
  icon,
  disabled,
  className,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const hasRoomForIcon =
    useWindowDimensions().fontScale <= MAX_FONT_SCALE_WITH_ICON;
  const [isPressed, setIsPressed] = useState(false);
  const { fill, outline, content } = VARIANTS[variant];
  const { height, fontSize } = SIZES[size];
  const enabledOpacity = isPressed ? 0.6 : 1;

  return (
    <View
      className={className}
      style={{ opacity: disabled ? 0.4 : enabledOpacity }}
    >
      <PaperButton
        compact
        accessibilityLabel={label}
        disabled={disabled}
        onPress={() => onPress()}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        icon={
          icon && hasRoomForIcon
            ? () => <Icon name={icon} color={content} size={18} />
            : undefined
        }
        rippleColor="transparent"
        maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
        style={{
          backgroundColor: palette[fill],
          borderColor: palette[outline],
          borderWidth: 1,
          borderRadius: 10,
        }}
        contentStyle={{ height, paddingHorizontal: 5 }}
        labelStyle={{
          color: palette[content],
          fontFamily: FONT_FAMILIES.semibold,
          fontSize,
          lineHeight: 22,
          flexShrink: 1,
          marginHorizontal: 7,
          marginVertical: 0,
        }}
      >
        {label}
      </PaperButton>
    </View>
  );
}
