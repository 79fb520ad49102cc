import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OpenSourceNotices } from '@/components/about/OpenSourceNotices';
import { InlineMessage } from '@/components/InlineMessage';
import { SafetyAdvice } from '@/components/SafetyAdvice';
import { Screen } from '@/components/Screen';
import { ScrollArea } from '@/components/ScrollArea';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';

import appConfig from '../../app.json';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen hasBackButton title={t('about.title')}>
      <ScrollArea contentContainerClassName="gap-6 px-4 pb-6">
        <View
          accessible
          className="rounded-card border border-surfaceOutline bg-surface p-4"
        >
          <Text variant="title">{appConfig.expo.name}</Text>
          <Text color="muted">
            {t('about.version', { version: appConfig.expo.version })}
          </Text>
        </View>
        <Section title={t('about.safetySection')}>
          <SafetyAdvice />
          <InlineMessage color="warning" text={t('about.stopAdvice')} />
        </Section>
        <Section title={t('about.privacySection')}>
          <Text color="muted">{t('about.privacy')}</Text>
        </Section>
        <Section title={t('about.controllersSection')}>
          <Text color="muted">{t('about.controllers')}</Text>
        </Section>
        <Section title={t('about.noticesSection')}>
          <OpenSourceNotices />
        </Section>
      </ScrollArea>
    </Screen>
  );
}
