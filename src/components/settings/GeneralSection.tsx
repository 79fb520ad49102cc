import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/LinkRow';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useAppContext, useSetting, useStatus } from '@/hooks/useAppContext';

export function GeneralSection(): ReactElement {
  const { t } = useTranslation();
  const { actions, stores } = useAppContext();
  const { connection } = actions;
  const isConnecting = useStatus(
    (status) => status.connection === 'connecting',
  );

  return (
    <Section title={t('settings.generalSection')}>
      <RowGroup>
        <SwitchRow
          label={t('settings.haptics')}
          isOn={useSetting('hapticsEnabled')}
          onChange={(hapticsEnabled) =>
            stores.settings.updateFields({ hapticsEnabled })
          }
        />
        <SwitchRow
          label={t('settings.demoMode')}
          isOn={useSetting('demoMode')}
          disabled={isConnecting}
          onChange={(isOn) =>
            void (isOn ? connection.connectDemo() : connection.disconnect())
          }
        />
        <LinkRow
          label={t('log.title')}
          onPress={() => router.navigate('/log')}
        />
        <LinkRow
          label={t('about.title')}
          onPress={() => router.navigate('/about')}
        />
      </RowGroup>
    </Section>
  );
}
