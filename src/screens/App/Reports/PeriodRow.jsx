import { faCalendar } from '@fortawesome/free-solid-svg-icons/faCalendar';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useTranslation } from 'react-i18next';

import { Icon } from '@components/atoms/Icon';
import { IconTile } from '@components/atoms/IconTile';
import { ListRow } from '@components/molecules/ListRow';
import { useFormatters } from '@context/FormattersContext';

export function PeriodRow({ period, onPress }) {
  const { t } = useTranslation('reports');
  const { formatDate } = useFormatters();
  return (
    <ListRow
      title={t(`period.${period.key}`)}
      subtitle={
        period.key === 'allTime'
          ? t('period.choose')
          : `${formatDate(period.startDate)} – ${formatDate(period.endDate)}`
      }
      leading={<IconTile icon={faCalendar} />}
      trailing={<Icon icon={faChevronDown} size={15} />}
      onPress={onPress}
    />
  );
}
