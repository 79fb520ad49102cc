import { MenuView } from '@react-native-menu/menu';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MenuAnchorProps } from '@/services/types';

/** MenuView intercepts every touch inside it, so it wraps nothing and is opened through its ref. */
export function MenuAnchor({
  ref,
  items,
  onSelect,
}: MenuAnchorProps): ReactElement {
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute bottom-4 right-4"
    >
      <MenuView
        ref={ref}
        actions={items}
        isAnchoredToRight
        style={{ width: 1, height: 1 }}
        onPressAction={({ nativeEvent }) => onSelect(nativeEvent.event)}
      />
    </View>
  );
}
