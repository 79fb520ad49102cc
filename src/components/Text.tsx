import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { maskEmoji } from '@/helpers/maskEmoji';
import { useSetting } from '@/hooks/useAppContext';
import { FONT_FAMILIES } from '@/theme/fonts';
import { type ColorToken, PALETTES } from '@/theme/palettes';

const VARIANTS = {
  display: { fontSize: 30, lineHeight: 36, fontFamily: FONT_FAMILIES.semibold },
  title: { fontSize: 26, lineHeight: 32, fontFamily: FONT_FAMILIES.semibold },
  heading: { fontSize: 21, lineHeight: 27, fontFamily: FONT_FAMILIES.semibold },
  label: { fontSize: 17, lineHeight: 22, fontFamily: FONT_FAMILIES.semibold },
  bodyStrong: {
    fontSize: 15,
    lineHeight: 20,
    fontFamily: FONT_FAMILIES.semibold,
  },
  body: { fontSize: 15, lineHeight: 21, fontFamily: FONT_FAMILIES.regular },
  captionStrong: {
    fontSize: 13,
    lineHeight: 17,
    fontFamily: FONT_FAMILIES.semibold,
  },
  caption: { fontSize: 13, lineHeight: 17, fontFamily: FONT_FAMILIES.regular },
} satisfies Record<string, TextStyle>;

/** The most that text inside a fixed-size control may grow. */
export const CONTROL_FONT_SCALE_LIMIT = 1.3;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  /** Keeps one line of equal-width digits, so that a changing number does not jitter. */
  isNumeric?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isNumeric = false,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const theme = useSetting('theme');
  const baseStyle: TextStyle = {
    color: PALETTES[theme][color],
    includeFontPadding: false,
    fontVariant: isNumeric ? ['tabular-nums'] : undefined,
  };
  return (
    <NativeText
      numberOfLines={isNumeric ? 1 : undefined}
      maxFontSizeMultiplier={
        isNumeric || props.numberOfLines === 1 ? CONTROL_FONT_SCALE_LIMIT : 2
      }
      {...props}
      style={[VARIANTS[variant], baseStyle, style]}
    >
      {theme === 'red' && typeof children === 'string'
        ? maskEmoji(children)
        : children}
    </NativeText>
  );
}
