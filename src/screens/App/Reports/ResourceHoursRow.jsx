import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Avatar } from '@components/atoms/Avatar';
import { Icon } from '@components/atoms/Icon';
import { IconTile } from '@components/atoms/IconTile';
import { ProportionBar } from '@components/atoms/ProportionBar';
import { Row } from '@components/atoms/Row';
import { AmountRow } from '@components/molecules/AmountRow';
import { useFormatters } from '@context/FormattersContext';

import { MASTER_DATA_ICONS } from '../MasterData/masterDataIcons';

export function ResourceHoursRow({ row: { resource, days, minutes }, kind, maxMinutes, isExpanded, onPress }) {
  const { t } = useTranslation('reports');
  const { formatDuration } = useFormatters();
  const isStaff = kind === 'staff';

  return (
    <AmountRow
      title={resource.name}
      amountText={formatDuration(minutes)}
      leading={
        isStaff ? <Avatar name={resource.name} /> : <IconTile icon={MASTER_DATA_ICONS.machines} tone="neutral" />
      }
      aria-expanded={isExpanded}
      onPress={onPress}
    >
      <ProportionBar
        segments={[{ value: minutes, color: isStaff ? 'chartStaff' : 'chartMachine' }]}
        maxValue={maxMinutes}
      />
      <Row gap="xs">
        <AppText variant="caption">{t('hours.dayCount', { count: days.length })}</AppText>
        <Icon icon={isExpanded ? faChevronUp : faChevronDown} size={11} />
      </Row>
    </AmountRow>
  );
}
