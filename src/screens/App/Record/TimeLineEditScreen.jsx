import { useTranslation } from 'react-i18next';

import { useRecord } from '@hooks/useRecords';

import { TimeLineForm } from './timeLine/TimeLineForm';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';

/** Edits the time line with timeLineId, or without that parameter adds one for resourceId. */
export function TimeLineEditScreen({ route }) {
  const { t } = useTranslation('record');
  const { workEntryId, resourceId, timeLineId } = route.params;
  const workEntry = useRecord('workEntries', workEntryId);
  const timeLine = workEntry?.timeLines.find(({ id }) => id === timeLineId);

  if (!workEntry || (timeLineId && !timeLine)) {
    return <MissingRecordScreen title={t('time.title')} />;
  }
  return <TimeLineForm workEntry={workEntry} resourceId={resourceId} timeLine={timeLine} />;
}
