import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faClone } from '@fortawesome/free-solid-svg-icons/faClone';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { TONES } from '@themes/colors';

/** How a row with a notice looks. The notice of a ready row is a warning. */
export const STATUS_APPEARANCES = {
  ready: { tone: 'warning' },
  unassigned: { tone: 'warning' },
  duplicate: { tone: 'neutral', icon: faClone },
  invalid: { tone: 'error', icon: faCircleExclamation },
};

export function RowNotice({ row, prefix }) {
  const { t } = useTranslation('imports');
  const message = t(`notices.${row.notice.code}`, row.notice.parameters);

  return (
    <AppText variant="secondaryAmount" color={TONES[STATUS_APPEARANCES[row.status].tone].foreground} numberOfLines={6}>
      {prefix ? `${prefix}: ${message}` : message}
    </AppText>
  );
}
