import { router } from 'expo-router';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';

import type { PresetDraft } from '@/actions/presets';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { ImportButton } from '@/components/presets/ImportButton';
import { PresetEditor } from '@/components/presets/PresetEditor';
import { PresetRow } from '@/components/presets/PresetRow';
import { StorageBanner } from '@/components/presets/StorageBanner';
import { Screen } from '@/components/Screen';
import { SCROLL_PROPS } from '@/components/ScrollArea';
import { TextField } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { useAppContext } from '@/hooks/useAppContext';
import { filterPresets, sortPresets } from '@/presets/presetNames';
import type { Preset } from '@/presets/presetSchema';
import { selectIsOnline } from '@/stores/status.store';

const MAX_COUNT_WITHOUT_SEARCH = 10;

export function PresetsScreen(): ReactElement {
  const { t } = useTranslation();
  const { actions, stores } = useAppContext();
  const { value: presets, problem } = useStore(stores.presets);
  const [searchText, setSearchText] = useState('');
  const [draft, setDraft] = useState<PresetDraft | null>(null);
  const sortedPresets = useMemo(() => sortPresets(presets), [presets]);
  const hasSearch =
    presets.length > MAX_COUNT_WITHOUT_SEARCH || searchText !== '';

  const selectPreset = useCallback(
    async (preset: Preset): Promise<void> => {
      if (selectIsOnline(stores.status.getState())) {
        return actions.movement.confirmMoveTo(preset);
      }
      const opensDevices = await stores.overlays
        .getState()
        .requestConfirmation({
          title: t('presets.notConnectedTitle'),
          message: t('presets.notConnected'),
          confirmLabel: t('presets.openDevices'),
        });
      if (opensDevices) router.navigate('/devices');
    },
    [actions, stores, t],
  );

  const emptyState =
    presets.length > 0 ? (
      <EmptyState
        icons={['magnify']}
        title={t('presets.noMatchTitle')}
        message={t('presets.noMatch')}
      />
    ) : (
      <EmptyState
        icons={['bookmark-multiple-outline']}
        title={t('presets.emptyTitle')}
        message={t('presets.empty')}
      />
    );
  const fileButtons = (
    <>
      <ImportButton />
      <Button
        size="small"
        icon="tray-arrow-up"
        label={t('presets.export')}
        disabled={presets.length === 0}
        onPress={() => void actions.files.exportPresets()}
      />
    </>
  );

  return (
    <Screen title={t('tabs.presets')} headerActions={fileButtons}>
      {(problem || hasSearch) && (
        <View className="gap-2 px-4 pb-1 pt-1">
          {problem && <StorageBanner problem={problem} />}
          {hasSearch && (
            <TextField
              isLabelInline
              label={t('presets.search')}
              onChangeText={setSearchText}
            />
          )}
        </View>
      )}
      <FlatList
        {...SCROLL_PROPS}
        data={
          searchText === ''
            ? sortedPresets
            : filterPresets(sortedPresets, searchText)
        }
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PresetRow preset={item} onSelect={selectPreset} onEdit={setDraft} />
        )}
        ListEmptyComponent={problem && presets.length === 0 ? null : emptyState}
        windowSize={5}
        contentContainerClassName="grow gap-2 px-4 pb-24 pt-1"
      />
      <Touchable
        label={t('presets.add')}
        onPress={() => setDraft(actions.presets.createDraft())}
        className="absolute bottom-4 right-4 h-16 w-16 items-center justify-center rounded-full border border-primaryOutline bg-primary"
      >
        <Icon name="plus" color="onFill" size={30} />
      </Touchable>
      {draft && (
        <PresetEditor initialDraft={draft} onClose={() => setDraft(null)} />
      )}
    </Screen>
  );
}
