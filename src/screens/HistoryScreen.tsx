import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/EmptyState';
import { HistoryCharts } from '@/components/history/HistoryCharts';
import { StopRow } from '@/components/history/StopRow';
import { InlineMessage } from '@/components/InlineMessage';
import { Screen } from '@/components/Screen';
import { ScrollArea } from '@/components/ScrollArea';
import { Section } from '@/components/Section';
import { useStores } from '@/hooks/useAppContext';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { samples, stops } = useStore(useStores().history);

  return (
    <Screen hasBackButton title={t('control.history')}>
      <ScrollArea contentContainerClassName="grow gap-5 px-4 pb-6">
        {samples.length < 2 && stops.length === 0 ? (
          <EmptyState
            icons={['chart-timeline-variant']}
            title={t('history.emptyTitle')}
            message={t('history.empty')}
          />
        ) : (
          <>
            <HistoryCharts samples={samples} />
            <Section title={t('history.recent')}>
              {stops.map((stop) => (
                <StopRow key={stop.position} stop={stop} />
              ))}
              {stops.length === 0 && (
                <InlineMessage text={t('history.noStops')} />
              )}
            </Section>
          </>
        )}
      </ScrollArea>
    </Screen>
  );
}
