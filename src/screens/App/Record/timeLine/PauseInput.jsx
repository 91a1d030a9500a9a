import { useTranslation } from 'react-i18next';

import { Card } from '@components/atoms/Card';
import { DecimalInput } from '@components/molecules/DecimalInput';
import { SegmentedControl } from '@components/molecules/SegmentedControl';

import { useIsSectionVisible } from '../useIsSectionVisible';

const PRESET_OPTIONS = ['0', '15', '30', '45', '60'].map((minutes) => ({ value: minutes, label: minutes }));

/** The pause of a time line. At a level of detail without pauses it appears only once the hidden pause is too long. */
export function PauseInput({ form: { values, initialValues, errors, setFieldValue } }) {
  const { t } = useTranslation('record');
  const hasPauses = useIsSectionVisible('pauses');
  const error = errors.pauseMinutes && t(errors.pauseMinutes);
  const inputProps = {
    value: values.pauseMinutes?.toString() ?? null,
    onChange: (minutes) => setFieldValue('pauseMinutes', minutes),
  };

  if (!hasPauses && !error && values.pauseMinutes === initialValues.pauseMinutes) {
    return null;
  }
  return (
    <Card isPadded>
      <DecimalInput
        label={t('timeLine.pause')}
        suffix={t('timeLine.minuteUnit')}
        inputMode="numeric"
        error={error}
        {...inputProps}
      />
      <SegmentedControl label={t('timeLine.usualPauses')} options={PRESET_OPTIONS} {...inputProps} />
    </Card>
  );
}
