import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@components/molecules/ChoiceRow';
import { Section } from '@components/molecules/Section';
import { Screen } from '@components/organisms/Screen';
import { useAction } from '@hooks/useAction';
import { useSettings } from '@hooks/useSettings';
import { LANGUAGE_NAMES } from '@i18n/i18n';
import { sizes } from '@themes/layout';

export function PreferencesScreen() {
  const { t } = useTranslation('more');
  const settings = useSettings();
  const runAction = useAction();
  const labelsBySetting = {
    language: { system: t('preferences.systemLanguage'), ...LANGUAGE_NAMES },
    appearance: {
      system: t('preferences.systemAppearance'),
      light: t('preferences.light'),
      dark: t('preferences.dark'),
    },
  };

  return (
    <Screen title={t('links.Preferences')} maxWidth={sizes.formWidth}>
      {Object.entries(labelsBySetting).map(([setting, labels]) => (
        <Section key={setting} role="radiogroup" title={t(`preferences.${setting}`)}>
          {Object.entries(labels).map(([value, label]) => (
            <ChoiceRow
              key={value}
              title={label}
              isChecked={settings[setting] === value}
              onPress={() => runAction(() => settings.updateSettings({ [setting]: value }))}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
