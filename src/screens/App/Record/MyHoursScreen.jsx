import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Card } from '@components/atoms/Card';
import { EmptyState } from '@components/molecules/EmptyState';
import { getWeekStartDate } from '@domain/workedHours';
import { useMembership } from '@hooks/useMembership';
import { useToday } from '@hooks/useNow';
import { useRecord } from '@hooks/useRecords';
import { sizes } from '@themes/layout';

import { DaySection } from './hours/DaySection';
import { WeekChart } from './hours/WeekChart';
import { WeekSelector } from './hours/WeekSelector';
import { useWeekHours } from './useWeekHours';
import { TabScreen } from '../shared/TabScreen';

export function MyHoursScreen() {
  const { t } = useTranslation('record');
  const staff = useRecord('staff', useMembership().staffId);
  const today = useToday();
  const currentWeekStartDate = getWeekStartDate(today);
  const [weekStartDate, setWeekStartDate] = useState(currentWeekStartDate);
  const { days, minutes } = useWeekHours(weekStartDate);
  const workedDays = days.filter((day) => day.lines.length > 0);

  if (!staff) {
    return (
      <TabScreen title={t('myHours.title')}>
        <EmptyState icon={faUser} title={t('myHours.noStaffTitle')} message={t('myHours.noStaffMessage')} />
      </TabScreen>
    );
  }
  return (
    <TabScreen title={t('myHours.title')} subtitle={staff.name} maxWidth={sizes.formWidth}>
      <Card>
        <WeekSelector value={weekStartDate} currentWeekStartDate={currentWeekStartDate} onChange={setWeekStartDate} />
        <WeekChart days={days} totalMinutes={minutes} today={today} />
      </Card>
      {workedDays.map((day) => (
        <DaySection key={day.date} day={day} />
      ))}
      <AppText variant="secondary" align="center">
        {t(workedDays.length > 0 ? 'myHours.explanation' : 'myHours.empty')}
      </AppText>
    </TabScreen>
  );
}
