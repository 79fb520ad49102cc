import { memo, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useAppContext, usePalette, useSetting } from '@/hooks/useAppContext';
import type { Preset } from '@/presets/presetSchema';
import type { MenuHandle } from '@/services/types';

import { PresetRowContent } from './PresetRowContent';

const SWIPE_BUTTON_CLASS =
  'w-[68px] items-center justify-center rounded-card border';

interface PresetRowProps {
  preset: Preset;
  onSelect(preset: Preset): Promise<void>;
  onEdit(preset: Preset): void;
}

/** Offers Edit and Delete by swipe, by long press and as accessibility actions. */
export const PresetRow = memo(function PresetRow({
  preset,
  onSelect,
  onEdit,
}: PresetRowProps): ReactElement {
  const { t } = useTranslation();
  const { actions, services } = useAppContext();
  const palette = usePalette();
  const theme = useSetting('theme');
  const menu = useRef<MenuHandle>(null);
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiped = useRef(false);
  const menuItems = [
    { id: 'edit', title: t('common.edit'), titleColor: palette.text },
    { id: 'delete', title: t('common.delete'), titleColor: palette.error },
  ];

  function handleMenuItem(id: string): void {
    swipeable.current?.close();
    if (id === 'edit') onEdit(preset);
    if (id === 'delete') void actions.presets.confirmDelete(preset);
  }

  function handlePress(): void {
    if (!isSwiped.current) void onSelect(preset);
  }

  function renderSwipeButtons(): ReactElement {
    return (
      <View aria-hidden className="flex-row gap-2 pl-2">
        <Touchable
          label={t('common.edit')}
          onPress={() => handleMenuItem('edit')}
          className={`${SWIPE_BUTTON_CLASS} border-controlOutline bg-control`}
        >
          <Icon name="pencil-outline" />
        </Touchable>
        <Touchable
          label={t('common.delete')}
          onPress={() => handleMenuItem('delete')}
          className={`${SWIPE_BUTTON_CLASS} border-dangerOutline bg-danger`}
        >
          <Icon name="trash-can-outline" color="onFill" />
        </Touchable>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderSwipeButtons}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
    >
      <PresetRowContent
        preset={preset}
        menuItems={menuItems}
        onPress={handlePress}
        onLongPress={() => menu.current?.show()}
        onMenuItem={handleMenuItem}
      />
      {/* The native menu reads its background when it is created. */}
      <services.MenuAnchor
        key={theme}
        ref={menu}
        items={menuItems}
        onSelect={handleMenuItem}
      />
    </Swipeable>
  );
});
