import type { TextInputProps } from 'react-native';

import { usePalette, useSetting } from './useAppContext';

type ThemedInputProps = Pick<
  TextInputProps,
  'contextMenuHidden' | 'disableFullscreenUI'
> &
  Record<
    | 'cursorColor'
    | 'selectionColor'
    | 'selectionHandleColor'
    | 'placeholderTextColor',
    string
  >;

/** Themes the parts of a text input that Android draws, and hides those that it draws in white. */
export function useTextInputProps(): ThemedInputProps {
  const palette = usePalette();
  return {
    cursorColor: palette.accent,
    selectionColor: palette.selection,
    selectionHandleColor: palette.accent,
    placeholderTextColor: palette.muted,
    contextMenuHidden: useSetting('theme') === 'red',
    disableFullscreenUI: true,
  };
}
