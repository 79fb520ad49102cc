import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { ScrollArea } from '@/components/ScrollArea';
import { BacklashSection } from '@/components/settings/BacklashSection';
import { DisplaySection } from '@/components/settings/DisplaySection';
import { FocuserSection } from '@/components/settings/FocuserSection';
import { GeneralSection } from '@/components/settings/GeneralSection';
import { SerialSection } from '@/components/settings/SerialSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.settings')}>
      <ScrollArea contentContainerClassName="gap-6 px-4 pb-6">
        <FocuserSection />
        <DisplaySection />
        <BacklashSection />
        <SerialSection />
        <GeneralSection />
      </ScrollArea>
    </Screen>
  );
}
