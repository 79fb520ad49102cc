import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PresetDraft } from '@/actions/presets';
import { Button } from '@/components/Button';
import { PresetEditor } from '@/components/presets/PresetEditor';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { useActions, useStatus } from '@/hooks/useAppContext';
import { selectIsOnline } from '@/stores/status.store';

import { QuickActions } from './QuickActions';

/** What to do next in the current connection state, in a row of constant height. */
export function ActionRow(): ReactElement {
  const { t } = useTranslation();
  const actions = useActions();
  const connection = useStatus((status) => status.connection);
  const isOnline = useStatus(selectIsOnline);
  // Held here, so that a typed name survives a disconnection.
  const [draft, setDraft] = useState<PresetDraft | null>(null);

  function renderContent(): ReactElement {
    if (isOnline) {
      return (
        <QuickActions
          onSavePreset={() => setDraft(actions.presets.createDraftAtPosition())}
        />
      );
    }
    if (connection === 'connecting') {
      return (
        <View className="flex-1 flex-row items-center justify-center gap-3">
          <Spinner />
          <Text color="muted">{t('control.connecting')}</Text>
        </View>
      );
    }
    const hasError = connection === 'error';
    return (
      <View className="flex-1 flex-row items-center gap-2">
        <Button
          className="flex-auto"
          size="small"
          variant={hasError ? 'neutral' : 'primary'}
          icon="usb"
          label={t('control.chooseDevice')}
          onPress={() => router.navigate('/devices')}
        />
        {hasError ? (
          <Button
            className="flex-auto"
            size="small"
            icon="text-box-outline"
            label={t('log.title')}
            onPress={() => router.navigate('/log')}
          />
        ) : (
          <Button
            className="flex-auto"
            size="small"
            icon="telescope"
            label={t('control.tryDemo')}
            onPress={() => void actions.connection.connectDemo()}
          />
        )}
      </View>
    );
  }

  return (
    <View className="h-[52px] flex-row">
      {renderContent()}
      {draft && (
        <PresetEditor initialDraft={draft} onClose={() => setDraft(null)} />
      )}
    </View>
  );
}
