import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useAppContext, useSetting } from '@/hooks/useAppContext';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';
import { NIGHT_BRIGHTNESS_PERCENTS } from '@/stores/settings.store';
import { THEME_NAMES, type ThemeName } from '@/theme/palettes';

const THEME_ICONS: Record<ThemeName, IconName> = {
  light: 'white-balance-sunny',
  dark: 'weather-night',
  red: 'eye-outline',
};

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const { actions, stores } = useAppContext();
  const { updateFields } = stores.settings;
  const selectedTheme = useSetting('theme');
  const selectedLanguage = useSetting('language');
  const selectedPercent = useSetting('nightBrightnessPercent');

  return (
    <>
      <Section title={t('settings.displaySection')}>
        <SegmentedControl
          label={t('settings.theme')}
          options={THEME_NAMES.map((theme) => ({
            value: theme,
            label: t(`settings.themes.${theme}`),
            icon: THEME_ICONS[theme],
          }))}
          selectedValue={selectedTheme}
          onSelect={(theme) => void actions.changeTheme(theme)}
        />
        <SegmentedControl
          label={t('settings.language')}
          options={LANGUAGES.map((language) => ({
            value: language,
            label: LANGUAGE_NAMES[language],
          }))}
          selectedValue={selectedLanguage}
          onSelect={(language) => updateFields({ language })}
        />
      </Section>
      {selectedTheme === 'red' && (
        <Section title={t('settings.nightBrightness')}>
          <SegmentedControl
            label={t('settings.nightBrightness')}
            options={NIGHT_BRIGHTNESS_PERCENTS.map((percent) => ({
              value: percent,
              label: `${percent}%`,
            }))}
            selectedValue={selectedPercent}
            onSelect={(nightBrightnessPercent) =>
              updateFields({ nightBrightnessPercent })
            }
          />
        </Section>
      )}
    </>
  );
}
