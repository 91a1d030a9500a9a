import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { AppTextInput } from '@components/molecules/AppTextInput';
import { Notice } from '@components/molecules/Notice';
import { reviewNoteSchema } from '@domain/schemas/reviewNoteSchema';
import { showToast } from '@hooks/useAction';
import { useForm } from '@hooks/useForm';
import { useRepository } from '@hooks/useRepository';
import { createReviewRepository } from '@repositories/reviewRepository';

export function ReturnEntryForm({ workEntryId, onNoteChange, onReturned, onClose }) {
  const { t } = useTranslation('review');
  const reviewRepository = useRepository(createReviewRepository);
  const form = useForm({
    initialValues: { reviewNote: '' },
    schema: reviewNoteSchema,
    async onSubmit({ reviewNote }) {
      await reviewRepository.returnWorkEntry(workEntryId, reviewNote);
      showToast(t('return.done'));
      onClose();
      onReturned();
    },
  });

  function changeNote(reviewNote) {
    form.setFieldValue('reviewNote', reviewNote);
    onNoteChange(reviewNote);
  }

  return (
    <>
      <AppTextInput
        {...form.getInputProps('reviewNote')}
        autoFocus
        multiline
        label={t('return.note')}
        onChange={changeNote}
      />
      {Boolean(form.status) && <Notice tone="error" message={form.status} />}
      <Button label={t('return.confirm')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      <Button label={t('actions.cancel')} variant="neutral" onPress={onClose} />
    </>
  );
}
