import { faCheckDouble } from '@fortawesome/free-solid-svg-icons/faCheckDouble';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { useConfirmation } from '@context/ConfirmationContext';
import { useFormatters } from '@context/FormattersContext';
import { calculateRevenue } from '@domain/pricing';
import { showToast, useAction } from '@hooks/useAction';
import { useRecords } from '@hooks/useRecords';
import { useRepository } from '@hooks/useRepository';
import { createReviewRepository } from '@repositories/reviewRepository';

/** Accepts workEntries as they were at the press. One that arrives while the question is open is not included. */
export function AcceptAllButton({ workEntries, variant, onAccepted }) {
  const { t } = useTranslation('review');
  const { formatMoney } = useFormatters();
  const records = useRecords();
  const reviewRepository = useRepository(createReviewRepository);
  const runAction = useAction();
  const requestConfirmation = useConfirmation();
  const count = workEntries.length;

  async function acceptWorkEntries() {
    const isConfirmed = await requestConfirmation({
      title: t('acceptAll.title', { count, amount: formatMoney(calculateRevenue(records, workEntries)) }),
      message: t('acceptAll.message'),
      confirmLabel: t('accept.label'),
    });
    if (isConfirmed && (await runAction(() => reviewRepository.acceptWorkEntries(workEntries)))) {
      showToast(t('accept.done', { count }));
      onAccepted();
    }
  }

  return (
    <Button
      label={t('acceptAll.label', { count })}
      icon={faCheckDouble}
      variant={variant}
      onPress={acceptWorkEntries}
    />
  );
}
