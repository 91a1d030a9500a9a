import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '@components/molecules/ListSkeleton';
import { Screen } from '@components/organisms/Screen';
import { useAreWorkEntriesLoaded, useRecord } from '@hooks/useRecords';

import { WorkEntryEditor } from './entry/WorkEntryEditor';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';

export function WorkEntryScreen({ route }) {
  const { t } = useTranslation('record');
  const workEntry = useRecord('workEntries', route.params?.workEntryId);
  const areWorkEntriesLoaded = useAreWorkEntriesLoaded();

  if (!areWorkEntriesLoaded) {
    return (
      <Screen title={t('entry.title')}>
        <ListSkeleton />
      </Screen>
    );
  }
  if (!workEntry) {
    return <MissingRecordScreen title={t('entry.title')} />;
  }
  return <WorkEntryEditor key={workEntry.id} workEntry={workEntry} />;
}
