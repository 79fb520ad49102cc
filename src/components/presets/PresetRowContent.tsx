import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { validateTarget } from '@/focuser/limits';
import {
  formatDistance,
  formatSteps,
  formatTemperature,
  joinParts,
} from '@/helpers/format';
import { useLimits, useStatus } from '@/hooks/useAppContext';
import type { Preset } from '@/presets/presetSchema';
import { selectIsOnline } from '@/stores/status.store';
import type { ColorToken } from '@/theme/palettes';

/** How the preset's position relates to the limits and the focuser; null when there is nothing to say. */
function usePositionRelation(
  presetPosition: number,
): { text: string; color: ColorToken } | null {
  const { t } = useTranslation();
  const rejection = validateTarget(presetPosition, useLimits());
  const position = useStatus((status) =>
    selectIsOnline(status) ? status.position : null,
  );
  const isTarget = useStatus(
    (status) => status.targetPosition === presetPosition,
  );

  if (
    rejection?.code === 'aboveSafetyMax' ||
    rejection?.code === 'aboveDeviceMax'
  ) {
    return { text: t(`presets.${rejection.code}`), color: 'warning' };
  }
  if (position === null) return null;
  if (isTarget) return { text: t('presets.movingHere'), color: 'accent' };
  if (position === presetPosition) {
    return { text: t('presets.hereNow'), color: 'accent' };
  }
  return { text: formatDistance(presetPosition - position), color: 'muted' };
}

interface PresetRowContentProps {
  preset: Preset;
  menuItems: { id: string; title: string }[];
  onPress(): void;
  onLongPress(): void;
  onMenuItem(id: string): void;
}

export function PresetRowContent({
  preset,
  menuItems,
  onMenuItem,
  ...props
}: PresetRowContentProps): ReactElement {
  const { t } = useTranslation();
  const relation = usePositionRelation(preset.position);
  const isHighlighted = relation?.color === 'accent';
  const position = formatSteps(preset.position);
  const description = joinParts(
    preset.note,
    preset.temperatureC !== undefined &&
      t('presets.savedAt', {
        temperature: formatTemperature(preset.temperatureC),
      }),
  );

  return (
    <Touchable
      {...props}
      label={preset.name}
      aria-valuetext={joinParts(position, relation?.text, description)}
      accessibilityActions={menuItems.map(({ id, title }) => ({
        name: id,
        label: title,
      }))}
      onAccessibilityAction={({ nativeEvent }) =>
        onMenuItem(nativeEvent.actionName)
      }
      className={`min-h-[72px] flex-row items-center gap-3 rounded-card border bg-surface px-3.5 py-3 ${
        isHighlighted ? 'border-accent' : 'border-surfaceOutline'
      }`}
    >
      <Icon
        name={isHighlighted ? 'crosshairs-gps' : 'crosshairs'}
        color={isHighlighted ? 'accent' : 'muted'}
        size={24}
      />
      <View className="flex-1">
        <Text variant="label">{preset.name}</Text>
        {description !== '' && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {description}
          </Text>
        )}
      </View>
      <View className="max-w-[45%] items-end">
        <Text variant="label" isNumeric>
          {position}
        </Text>
        {relation && (
          <View className="flex-row items-center gap-1">
            {relation.color === 'warning' && (
              <Icon name="alert-outline" color="warning" size={14} />
            )}
            <Text
              variant="caption"
              color={relation.color}
              isNumeric
              numberOfLines={2}
              className="shrink text-right"
            >
              {relation.text}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}
