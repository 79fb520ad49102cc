import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import type { ConnectionErrorCode } from '@/focuser/ConnectionError';
import { formatLineSettings } from '@/helpers/format';
import { useStatus } from '@/hooks/useAppContext';
import { CONNECTION_STAGES, type ConnectionStage } from '@/stores/status.store';

interface StageListProps {
  currentStage: ConnectionStage;
  /** Set when the current stage has failed. */
  errorCode: ConnectionErrorCode | null;
}

export function StageList({
  currentStage,
  errorCode,
}: StageListProps): ReactElement {
  const { t } = useTranslation();
  const settings = useStatus(
    ({ portSettings }) => portSettings && formatLineSettings(portSettings),
  );
  const currentIndex = CONNECTION_STAGES.indexOf(currentStage);

  function describeStage(
    stage: ConnectionStage,
    index: number,
  ): { icon: ReactElement; text: string } {
    if (index < currentIndex) {
      return {
        icon: <Icon name="check-circle" color="accent" size={20} />,
        text: t(`devices.stage.${stage}.done`, { settings }),
      };
    }
    const text = t(`devices.stage.${stage}.pending`);
    if (index > currentIndex) {
      return {
        icon: <Icon name="circle-outline" color="faint" size={20} />,
        text,
      };
    }
    if (errorCode === null) return { icon: <Spinner />, text };
    return {
      icon: <Icon name="close-circle" color="error" size={20} />,
      text: t(`errors.${errorCode}.title`),
    };
  }

  return (
    <View className="gap-2">
      {CONNECTION_STAGES.map((stage, index) => {
        const { icon, text } = describeStage(stage, index);
        const isCurrent = index === currentIndex;
        return (
          <View key={stage} className="flex-row items-center gap-2.5">
            {icon}
            <Text
              variant={isCurrent ? 'bodyStrong' : 'body'}
              color={isCurrent ? 'text' : 'muted'}
              className="flex-1"
            >
              {text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
