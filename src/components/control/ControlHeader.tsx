import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ConnectionPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatLineSettings, joinParts } from '@/helpers/format';
import { getDeviceName } from '@/helpers/getDeviceName';
import { useActions, useStatus } from '@/hooks/useAppContext';

export function ControlHeader(): ReactElement {
  const { t } = useTranslation();
  const { connection } = useActions();
  const isDisconnected = useStatus(
    (status) => status.connection === 'disconnected',
  );
  const device = useStatus((status) => status.device);
  const portSettings = useStatus((status) => status.portSettings);
  const name = getDeviceName(device, t);
  const description = device
    ? joinParts(
        device.chipFamily,
        portSettings && formatLineSettings(portSettings),
      )
    : t('connection.demoDescription');

  return (
    <View className="min-h-12 flex-row items-center gap-3">
      <ConnectionPill />
      {isDisconnected ? (
        <Text color="muted">{t('connection.noFocuser')}</Text>
      ) : (
        <>
          <Touchable
            label={t('details.title')}
            aria-valuetext={name}
            onPress={() => router.navigate('/details')}
            className="min-h-12 flex-1 justify-center"
          >
            <View className="flex-row items-center">
              <Text variant="bodyStrong" numberOfLines={1} className="shrink">
                {name}
              </Text>
              <Icon name="chevron-right" color="muted" size={18} />
            </View>
            <Text
              variant="caption"
              color="muted"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {description}
            </Text>
          </Touchable>
          <IconButton
            icon="connection"
            label={t('connection.disconnect')}
            onPress={() => void connection.disconnect()}
          />
        </>
      )}
    </View>
  );
}
