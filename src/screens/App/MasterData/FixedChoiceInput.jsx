import { useTranslation } from 'react-i18next';

import { InputFrame } from '@components/molecules/InputFrame';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { SelectInput } from '@components/molecules/SelectInput';

/** A choice that is made when a record is created, and read-only afterwards. */
export function FixedChoiceInput({ label, options, value, isFixed, onChange }) {
  const { t } = useTranslation('masterData');

  if (isFixed) {
    return <SelectInput isReadOnly label={label} text={options.find((option) => option.value === value).label} />;
  }
  return (
    <InputFrame label={label} hint={t('inputs.fixedHint')}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </InputFrame>
  );
}
