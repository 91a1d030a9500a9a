import { useTranslation } from 'react-i18next';

import { Pill } from '@components/atoms/Pill';

import { useWorkEntryState } from './useWorkEntryState';

export function WorkEntryStatusPill({ workEntry, ...pillProps }) {
  const { t } = useTranslation('record');
  const { state, tone, icon } = useWorkEntryState(workEntry);

  return <Pill label={t(`states.${state}`)} tone={tone} icon={icon} {...pillProps} />;
}
