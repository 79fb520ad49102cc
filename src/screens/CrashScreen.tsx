import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ThemeRoot } from '@/components/shell/ThemeRoot';
import { StopPanel } from '@/components/StopPanel';
import { useIsLandscape } from '@/hooks/useIsLandscape';

/** A render error would otherwise close the app, which lights the screen and leaves a moving motor without STOP. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ThemeRoot>
      <View className={`flex-1 p-4 ${useIsLandscape() ? 'flex-row' : ''}`}>
        <EmptyState
          icons={['alert-circle-outline']}
          title={t('crash.title')}
          message={t('crash.message')}
        >
          <Button
            className="min-w-36"
            icon="refresh"
            label={t('common.tryAgain')}
            onPress={() => void retry()}
          />
        </EmptyState>
        <StopPanel />
      </View>
    </ThemeRoot>
  );
}
