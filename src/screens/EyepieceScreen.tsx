import { router, useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { bindVolumeKeys } from '@/actions/volumeKeys';
import { DemoStrip } from '@/components/DemoStrip';
import { StepPad } from '@/components/eyepiece/StepPad';
import { IconButton } from '@/components/IconButton';
import { PositionText } from '@/components/PositionText';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ConnectionPill, StatusPill } from '@/components/StatusPill';
import { StopPanel } from '@/components/StopPanel';
import { useAppContext, useSetting, useStatus } from '@/hooks/useAppContext';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { selectIsOnline } from '@/stores/status.store';

export function EyepieceScreen(): ReactElement {
  const { t } = useTranslation();
  const { services, actions } = useAppContext();
  const isLandscape = useIsLandscape();
  const isOnline = useStatus(selectIsOnline);
  const moving = useStatus((status) => status.moving);
  const fixedSteps = useSetting('fixedSteps');
  const stepSizes = [...new Set([...fixedSteps, useSetting('customStep')])];
  const [stepSize, setStepSize] = useState(Math.min(...fixedSteps));

  // Unbinding also ends a hold on a pad, so leaving the screen halts the motor.
  useFocusEffect(
    useCallback(
      () => bindVolumeKeys(services, actions.movement, stepSize),
      [services, actions, stepSize],
    ),
  );

  return (
    <View className="flex-1 items-center bg-background">
      <View className="w-full">
        <DemoStrip />
      </View>
      <View
        className={`w-full max-w-wide flex-1 px-4 pb-2 pt-2 ${isLandscape ? 'flex-row gap-4' : ''}`}
      >
        <View className="flex-1 gap-2">
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              <IconButton
                icon="close"
                label={t('eyepiece.close')}
                onPress={router.back}
              />
            </View>
            <PositionText variant="display" />
            <View className="min-w-24 flex-1 items-end">
              {isOnline ? (
                <StatusPill
                  label={t(moving ? 'control.moving' : 'control.idle')}
                  dotColor={moving ? 'accent' : null}
                />
              ) : (
                <ConnectionPill />
              )}
            </View>
          </View>
          <SegmentedControl
            label={t('eyepiece.stepSize')}
            options={stepSizes.map((size) => ({
              value: size,
              label: String(size),
            }))}
            selectedValue={stepSize}
            onSelect={(size) => setStepSize(size)}
          />
          <View
            className={`flex-1 gap-2 ${isLandscape ? 'flex-row-reverse' : ''}`}
          >
            <StepPad step={stepSize} />
            <StepPad step={-stepSize} />
          </View>
        </View>
        <StopPanel />
      </View>
    </View>
  );
}
