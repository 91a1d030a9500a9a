import { useTranslation } from 'react-i18next';

import { RateInput } from '@components/molecules/RateInput';
import { Section } from '@components/molecules/Section';

export function RatesSection({ form, attributeNames, unit }) {
  const { t } = useTranslation('masterData');

  return (
    <Section isPadded title={t('sections.rates')}>
      {attributeNames.map((name) => (
        <RateInput
          key={name}
          label={t(`inputs.${name}`)}
          hint={t(`inputs.${name}Hint`)}
          unit={unit}
          {...form.getInputProps(name)}
        />
      ))}
    </Section>
  );
}
