import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TargetSheet } from '@/components/TargetSheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ValueField } from '@/components/ValueField';
import { formatSteps } from '@/helpers/format';
import { useActions, useStatus } from '@/hooks/useAppContext';
import { selectIsOnline } from '@/stores/status.store';

export function GoToRow({
  rowClassName,
}: {
  rowClassName: string;
}): ReactElement {
  const { t } = useTranslation();
  const { movement, safety } = useActions();
  const isOnline = useStatus(selectIsOnline);
  const [target, setTarget] = useState<number | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    if (safety.requireSafetyMax()) setIsSheetOpen(true);
  }

  function moveToTarget(value: number): void {
    setTarget(value);
    movement.moveTo(value);
  }

  return (
    <View className={rowClassName}>
      <View className="flex-[2] basis-2">
        <ValueField
          className="flex-1"
          label={t('control.goTo')}
          caption={t('control.goTo')}
          value={target === null ? '' : formatSteps(target)}
          disabled={!isOnline}
          onPress={openSheet}
        />
      </View>
      <View className="flex-1">
        <Touchable
          label={t('control.go')}
          disabled={!isOnline}
          onPress={() => (target === null ? openSheet() : moveToTarget(target))}
          className="flex-1 items-center justify-center rounded-control border border-primaryOutline bg-primary"
        >
          <Text variant="label" color="onFill" numberOfLines={1}>
            {t('control.go')}
          </Text>
        </Touchable>
      </View>
      {isSheetOpen && (
        <TargetSheet
          title={t('control.goToTitle')}
          initialValue={target}
          submitLabel={t('control.go')}
          onSubmit={moveToTarget}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
