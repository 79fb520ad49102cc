import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStatus } from '@/hooks/useAppContext';
import { useIsLandscape } from '@/hooks/useIsLandscape';

import { DemoStrip } from './DemoStrip';
import { IconButton } from './IconButton';
import { MovingBar } from './MovingBar';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  hasBackButton?: boolean;
  headerActions?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen that has no STOP of its own. */
export function Screen({
  title,
  hasBackButton = false,
  headerActions,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const moving = useStatus((status) => status.moving);
  const isLandscape = useIsLandscape();

  return (
    <View className={`flex-1 bg-background ${isLandscape ? 'flex-row' : ''}`}>
      <View className="flex-1">
        <DemoStrip />
        <View className="w-full max-w-content flex-1 self-center">
          <View
            className={`min-h-[66px] flex-row items-center gap-2 py-2 pr-4 ${hasBackButton ? 'pl-1' : 'pl-4'}`}
          >
            {hasBackButton && (
              <IconButton
                isPlain
                icon="arrow-left"
                label={t('common.back')}
                onPress={router.back}
              />
            )}
            <Text
              role="heading"
              variant={hasBackButton ? 'heading' : 'title'}
              numberOfLines={1}
              adjustsFontSizeToFit
              className="flex-1"
            >
              {title}
            </Text>
            {headerActions}
          </View>
          {children}
        </View>
      </View>
      {moving && <MovingBar />}
    </View>
  );
}
