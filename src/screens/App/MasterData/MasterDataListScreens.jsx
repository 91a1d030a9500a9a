import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { EmptyState } from '@components/molecules/EmptyState';
import { CardList } from '@components/organisms/CardList';
import { Screen } from '@components/organisms/Screen';
import { useFormatters } from '@context/FormattersContext';
import { groupBy, sortByName } from '@domain/collections';
import { useIsOwner } from '@hooks/useMembership';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useTable } from '@hooks/useRecords';
import { useSyncNow } from '@hooks/useSyncStatus';
import { sizes } from '@themes/layout';

import { MASTER_DATA_ICONS } from './masterDataIcons';
import { MasterDataRow } from './MasterDataRow';

const SECTION_NAMES = ['active', 'consumable', 'production', 'inactive'];

function getSectionName(record) {
  return record.active ? (record.kind ?? 'active') : 'inactive';
}

function MasterDataList({ table, editRouteName }) {
  const { t } = useTranslation('masterData');
  const { locale } = useFormatters();
  const isOwner = useIsOwner();
  const openScreen = useOpenScreen();
  const syncNow = useSyncNow();
  const recordsBySection = groupBy(sortByName(useTable(table).values(), locale), getSectionName);

  return (
    <Screen
      title={t(`${table}.title`)}
      maxWidth={sizes.formWidth}
      isScrollable={false}
      footer={isOwner && <Button label={t(`${table}.add`)} icon={faPlus} onPress={() => openScreen(editRouteName)} />}
    >
      <CardList
        sections={SECTION_NAMES.map((name) => ({
          title: t(`sections.${name}`),
          items: recordsBySection.get(name) ?? [],
        }))}
        renderItem={(record) => (
          <MasterDataRow
            table={table}
            record={record}
            onPress={isOwner ? () => openScreen(editRouteName, { recordId: record.id }) : undefined}
          />
        )}
        emptyState={
          <EmptyState
            icon={MASTER_DATA_ICONS[table]}
            title={t(`${table}.empty`)}
            message={t(isOwner ? `${table}.emptyMessage` : 'askOffice')}
          />
        }
        onRefresh={syncNow}
      />
    </Screen>
  );
}

export function MachineListScreen() {
  return <MasterDataList table="machines" editRouteName="MachineEdit" />;
}

export function StaffListScreen() {
  return <MasterDataList table="staff" editRouteName="StaffEdit" />;
}

export function ProductListScreen() {
  return <MasterDataList table="products" editRouteName="ProductEdit" />;
}
