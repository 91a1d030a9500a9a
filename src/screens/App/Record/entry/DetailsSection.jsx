import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { AppTextInput } from '@components/molecules/AppTextInput';
import { DateInput } from '@components/molecules/DateInput';
import { InputFrame } from '@components/molecules/InputFrame';
import { Section } from '@components/molecules/Section';
import { useFormatters } from '@context/FormattersContext';

import { useChangeDate } from './useChangeDate';
import { useIsSectionVisible } from '../useIsSectionVisible';

/** The date and the notes of a work entry. */
export function DetailsSection({ workEntry, form, isEditable }) {
  const { t } = useTranslation('record');
  const { formatFullDate } = useFormatters();
  const hasNotes = useIsSectionVisible('notes');
  const changeDate = useChangeDate(workEntry);

  if (!isEditable) {
    return (
      <Section isPadded title={t('entry.details')}>
        <InputFrame label={t('entry.date')}>
          <AppText>{formatFullDate(workEntry.date)}</AppText>
        </InputFrame>
        {hasNotes && Boolean(workEntry.notes) && (
          <InputFrame label={t('entry.notes')}>
            <AppText selectable>{workEntry.notes}</AppText>
          </InputFrame>
        )}
      </Section>
    );
  }
  return (
    <Section isPadded title={t('entry.details')}>
      <DateInput label={t('entry.date')} value={workEntry.date} onChange={changeDate} />
      {hasNotes && (
        <AppTextInput
          multiline
          label={t('entry.notes')}
          placeholder={t('entry.notesPlaceholder')}
          {...form.getInputProps('notes')}
        />
      )}
    </Section>
  );
}
