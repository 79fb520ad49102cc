import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ControllerFacts } from '@/components/details/ControllerFacts';
import { ControllerSettings } from '@/components/details/ControllerSettings';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScrollArea } from '@/components/ScrollArea';
import { useActions, useStatus } from '@/hooks/useAppContext';

export function DetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const { controller } = useActions();
  const isDisconnected = useStatus(
    (status) => status.connection === 'disconnected',
  );

  useEffect(() => controller.refreshDetails(), [controller]);

  return (
    <Screen hasBackButton title={t('details.title')}>
      <ScrollArea contentContainerClassName="grow gap-6 px-4 pb-6">
        {isDisconnected ? (
          <EmptyState
            icons={['usb']}
            title={t('details.emptyTitle')}
            message={t('details.empty')}
          />
        ) : (
          <>
            <ControllerSettings />
            <ControllerFacts />
          </>
        )}
      </ScrollArea>
    </Screen>
  );
}
