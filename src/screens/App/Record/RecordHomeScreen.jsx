import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { ListSkeleton } from '@components/molecules/ListSkeleton';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useAreWorkEntriesLoaded } from '@hooks/useRecords';
import { sizes } from '@themes/layout';

import { HomeSections } from './home/HomeSections';
import { TabScreen } from '../shared/TabScreen';

export function RecordHomeScreen() {
  const { t } = useTranslation('record');
  const areWorkEntriesLoaded = useAreWorkEntriesLoaded();
  const openScreen = useOpenScreen();

  return (
    <TabScreen
      title={t('tabs.RecordHome')}
      maxWidth={sizes.formWidth}
      footer={<Button label={t('home.newRecord')} icon={faPlus} onPress={() => openScreen('NewRecord')} />}
    >
      {areWorkEntriesLoaded ? <HomeSections /> : <ListSkeleton />}
    </TabScreen>
  );
}
