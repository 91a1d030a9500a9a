import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Card } from '@components/atoms/Card';
import { Column } from '@components/atoms/Column';
import { Logo } from '@components/atoms/Logo';
import { ListRow } from '@components/molecules/ListRow';
import { Section } from '@components/molecules/Section';
import { Screen } from '@components/organisms/Screen';
import { CREDITS } from '@data/credits';
import { joinDetails } from '@i18n/joinDetails';
import { sizes } from '@themes/layout';

import { version } from '../../../../package.json';

export function AboutScreen() {
  const { t } = useTranslation('more');

  return (
    <Screen title={t('links.About')} maxWidth={sizes.formWidth}>
      <Card isPadded>
        <Column gap="sm" align="center">
          <Logo size={64} />
          <AppText variant="headline">{t('appName')}</AppText>
          <AppText variant="secondary">{t('about.version', { version })}</AppText>
          <AppText color="onSurfaceVariant" align="center">
            {t('auth:welcome.tagline')}
          </AppText>
        </Column>
      </Card>
      <Section title={t('about.credits')}>
        {CREDITS.map(({ name, author, license }) => (
          <ListRow key={name} title={name} subtitle={joinDetails([author, license])} />
        ))}
      </Section>
    </Screen>
  );
}
