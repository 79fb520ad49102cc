import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** Android draws the scrollbar and the overscroll glow in grey, so every list turns them off. */
export const SCROLL_PROPS = {
  overScrollMode: 'never',
  showsVerticalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
} satisfies ScrollViewProps;

export function ScrollArea(props: ScrollViewProps): ReactElement {
  return <ScrollView {...SCROLL_PROPS} {...props} />;
}
