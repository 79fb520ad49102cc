import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import {
  type ConnectionErrorCode,
  isReplyFailure,
  isSettingFailure,
} from '@/focuser/ConnectionError';
import { useActions, useStatus } from '@/hooks/useAppContext';
import { selectIsOnline } from '@/stores/status.store';

import { StageList } from './StageList';

interface ConnectionProgressProps {
  /** Receives an attempt that resolves with whether it connected. */
  onAttempt(attempt: Promise<boolean>): void;
}

function AttemptControls(): ReactElement {
  const { t } = useTranslation();
  const { connection } = useActions();
  const baudSearch = useStatus((status) => status.baudSearch);
  const baudRate = useStatus((status) => status.portSettings?.baudRate);

  return (
    <>
      {baudSearch && (
        <View className="gap-2">
          <Text color="muted">
            {t('devices.searchProgress', { ...baudSearch, baudRate })}
          </Text>
          <ProgressBar
            fraction={baudSearch.attemptNumber / baudSearch.attemptCount}
          />
        </View>
      )}
      <Button
        size="small"
        label={t('common.cancel')}
        onPress={() => void connection.disconnect()}
      />
    </>
  );
}

function FailureAdvice({
  errorCode,
  onAttempt,
}: ConnectionProgressProps & { errorCode: ConnectionErrorCode }): ReactElement {
  const { t } = useTranslation();
  const { connection } = useActions();
  const isHandshakeFailure =
    useStatus((status) => status.stage === 'reply') &&
    isReplyFailure(errorCode);
  const hasSearched =
    useStatus((status) => status.baudSearch !== null) && isHandshakeFailure;

  return (
    <>
      <Text color="muted">
        {hasSearched
          ? t('devices.searchFailed')
          : t(`errors.${errorCode}.advice`)}
      </Text>
      <View className="gap-2">
        {isHandshakeFailure && (
          <Button
            variant="primary"
            label={t('devices.searchBaudRates')}
            onPress={() => onAttempt(connection.searchBaudRates())}
          />
        )}
        {isSettingFailure(errorCode) && (
          <Button
            variant="primary"
            label={t('devices.openSettings')}
            onPress={() => router.navigate('/settings')}
          />
        )}
        <View className="flex-row gap-2">
          <Button
            className="flex-1"
            size="small"
            label={t(
              errorCode === 'permissionDenied'
                ? 'common.tryAgain'
                : 'connection.reconnect',
            )}
            onPress={() => onAttempt(connection.reconnect())}
          />
          <Button
            className="flex-1"
            size="small"
            label={t('log.title')}
            onPress={() => router.navigate('/log')}
          />
        </View>
      </View>
    </>
  );
}

/** The stages of the current attempt, and what to do when one has failed. */
export function ConnectionProgress({
  onAttempt,
}: ConnectionProgressProps): ReactElement | null {
  const isOnline = useStatus(selectIsOnline);
  const stage = useStatus((status) => status.stage);
  const errorCode = useStatus((status) => status.lastError);
  if (isOnline) return null;

  return (
    <View className="gap-3 border-t border-border p-3.5">
      <StageList currentStage={stage ?? 'reply'} errorCode={errorCode} />
      {errorCode === null ? (
        <AttemptControls />
      ) : (
        <FailureAdvice errorCode={errorCode} onAttempt={onAttempt} />
      )}
    </View>
  );
}
