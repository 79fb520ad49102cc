import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsLandscape } from '@/hooks/useIsLandscape';

const TABS = [
  {
    routeName: 'index',
    labelKey: 'tabs.control',
    icon: 'image-filter-center-focus',
  },
  {
    routeName: 'presets',
    labelKey: 'tabs.presets',
    icon: 'bookmark-multiple-outline',
  },
  { routeName: 'devices', labelKey: 'tabs.devices', icon: 'usb' },
  { routeName: 'settings', labelKey: 'tabs.settings', icon: 'cog-outline' },
] as const;

function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();

  return (
    <View role="tablist" className="flex-row justify-center bg-surface">
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'accent' : 'muted';
        const indicator = isSelected
          ? 'border-controlOutline bg-control'
          : 'border-surface';
        return (
          <Touchable
            key={routeName}
            role="tab"
            label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            className={`max-w-[210px] flex-1 items-center justify-center ${isLandscape ? 'h-12 flex-row gap-2' : 'min-h-16 gap-0.5 py-1.5'}`}
          >
            <View
              className={`h-[30px] w-[60px] items-center justify-center rounded-full border ${indicator}`}
            >
              <Icon name={icon} color={color} />
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
