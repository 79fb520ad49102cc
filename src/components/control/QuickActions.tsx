import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useActions, useStatus } from '@/hooks/useAppContext';

interface QuickActionProps {
  icon: IconName;
  label: string;
  onPress(): void;
  disabled?: boolean;
}

function QuickAction({ icon, ...props }: QuickActionProps): ReactElement {
  return (
    <Touchable
      {...props}
      className="min-w-16 flex-auto items-center justify-center gap-1"
    >
      <Icon name={icon} color="accent" />
      <Text variant="caption" numberOfLines={1}>
        {props.label}
      </Text>
    </Touchable>
  );
}

export function QuickActions({
  onSavePreset,
}: {
  onSavePreset(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { movement } = useActions();
  const moving = useStatus((status) => status.moving);
  const hasPrevious = useStatus((status) => status.previousPosition !== null);

  return (
    <>
      <QuickAction
        icon="bookmark-plus-outline"
        label={t('control.savePreset')}
        disabled={moving}
        onPress={onSavePreset}
      />
      <QuickAction
        icon="undo-variant"
        label={t('control.previous')}
        disabled={moving || !hasPrevious}
        onPress={movement.returnToPrevious}
      />
      <QuickAction
        icon="chart-timeline-variant"
        label={t('control.history')}
        onPress={() => router.navigate('/history')}
      />
      <QuickAction
        icon="eye-circle-outline"
        label={t('control.eyepiece')}
        onPress={() => router.navigate('/eyepiece')}
      />
    </>
  );
}
