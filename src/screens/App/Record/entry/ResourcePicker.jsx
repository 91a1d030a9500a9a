import { useTranslation } from 'react-i18next';

import { IconTile } from '@components/atoms/IconTile';
import { EmptyState } from '@components/molecules/EmptyState';
import { PickerSheet } from '@components/organisms/PickerSheet';
import { useFormatters } from '@context/FormattersContext';
import { sortByName } from '@domain/collections';
import { getResourceKind } from '@domain/timeLines';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useRecords } from '@hooks/useRecords';

import { RESOURCE_ICONS } from '../resourceIcons';
import { useIsSectionVisible } from '../useIsSectionVisible';

/** Picks a person or machine for onAdd. Picking one that has time already opens the editor for a further line. */
export function ResourcePicker({ workEntry, onAdd, ...pickerProps }) {
  const { t } = useTranslation('record');
  const { locale } = useFormatters();
  const records = useRecords();
  const hasMachines = useIsSectionVisible('machines');
  const openScreen = useOpenScreen();
  const options = (hasMachines ? [records.staff, records.machines] : [records.staff])
    .flatMap((resourcesById) => sortByName(resourcesById.values(), locale))
    .filter((resource) => resource.active)
    .map((resource) => ({
      id: resource.id,
      title: resource.name,
      subtitle: resource.type ?? t('time.staff'),
      leading: <IconTile icon={RESOURCE_ICONS[getResourceKind(records, resource.id)]} />,
    }));

  function addResource(resourceId) {
    if (workEntry.timeLines.some((timeLine) => timeLine.resourceId === resourceId)) {
      openScreen('TimeLineEdit', { workEntryId: workEntry.id, resourceId });
    } else {
      onAdd({ kind: getResourceKind(records, resourceId), resourceId });
    }
  }

  return (
    <PickerSheet
      options={options}
      emptyState={
        <EmptyState
          icon={RESOURCE_ICONS.machine}
          title={t('time.noResourcesTitle')}
          message={t('time.noResourcesMessage')}
        />
      }
      onChange={addResource}
      {...pickerProps}
    />
  );
}
