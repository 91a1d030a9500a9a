import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@components/atoms/IconTile';
import { ListRow } from '@components/molecules/ListRow';
import { Section } from '@components/molecules/Section';
import { useFormatters } from '@context/FormattersContext';
import { getWeekStartDate } from '@domain/workedHours';
import { useOpenScreen } from '@hooks/useOpenScreen';

import { useWeekHours } from '../useWeekHours';

export function HoursSection({ today }) {
  const { t } = useTranslation('record');
  const { formatDuration } = useFormatters();
  const { days, minutes } = useWeekHours(getWeekStartDate(today));
  const openScreen = useOpenScreen();

  return (
    <Section title={t('myHours.title')}>
      <ListRow
        leading={<IconTile icon={faClock} />}
        title={t('myHours.weekTotal', { duration: formatDuration(minutes) })}
        subtitle={t('myHours.today', { duration: formatDuration(days.find((day) => day.date === today).minutes) })}
        onPress={() => openScreen('MyHours')}
      />
    </Section>
  );
}
