import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { LogRow } from '@/components/log/LogRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SCROLL_PROPS } from '@/components/ScrollArea';
import { SwitchRow } from '@/components/SwitchRow';
import { useAppContext } from '@/hooks/useAppContext';

export function SerialLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { actions, stores } = useAppContext();
  const { entries, clearLog } = useStore(stores.serialLog);
  const [hidesPolls, setHidesPolls] = useState(false);
  const visibleEntries = hidesPolls
    ? entries.filter(({ isPoll }) => !isPoll)
    : entries;

  const headerActions = (
    <>
      <IconButton
        icon="tray-arrow-up"
        label={t('log.save')}
        disabled={visibleEntries.length === 0}
        onPress={() => void actions.files.exportSerialLog(visibleEntries)}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('log.clear')}
        disabled={entries.length === 0}
        onPress={clearLog}
      />
    </>
  );

  return (
    <Screen hasBackButton title={t('log.title')} headerActions={headerActions}>
      <View className="px-4 pb-1">
        <RowGroup>
          <SwitchRow
            label={t('log.hidePolls')}
            isOn={hidesPolls}
            onChange={setHidesPolls}
          />
        </RowGroup>
      </View>
      <FlatList
        {...SCROLL_PROPS}
        data={visibleEntries}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => <LogRow entry={item} />}
        ListEmptyComponent={
          <EmptyState
            icons={['text-box-outline']}
            title={t('log.emptyTitle')}
            message={t('log.empty')}
          />
        }
        // New rows arrive at the top; this keeps older ones still while they are being read.
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: 40,
        }}
        initialNumToRender={20}
        windowSize={3}
        contentContainerClassName="grow px-4 pb-6"
      />
    </Screen>
  );
}
