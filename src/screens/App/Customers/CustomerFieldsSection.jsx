import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useTranslation } from 'react-i18next';

import { FieldThumbnail } from '@components/atoms/FieldThumbnail';
import { IconButton } from '@components/atoms/IconButton';
import { ListRow } from '@components/molecules/ListRow';
import { useFormatters } from '@context/FormattersContext';
import { sortByName } from '@domain/collections';
import { getFieldsByCustomerId } from '@domain/recordIndexes';
import { sumAreas } from '@domain/workedArea';
import { useIsOwner } from '@hooks/useMembership';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useTable } from '@hooks/useRecords';
import { joinDetails } from '@i18n/joinDetails';

import { PagedSection } from './PagedSection';

export function CustomerFieldsSection({ customer }) {
  const { t } = useTranslation('customers');
  const { formatArea, locale } = useFormatters();
  const isOwner = useIsOwner();
  const openScreen = useOpenScreen();
  const fields = sortByName(getFieldsByCustomerId(useTable('fields')).get(customer.id) ?? [], locale);
  const addAction = {
    label: t('detail.addField'),
    onPress: () => openScreen('FieldEdit', { customerId: customer.id }),
  };

  function renderField({ id: fieldId, name, boundary, areaHa, areaSource }) {
    return (
      <ListRow
        key={fieldId}
        title={name}
        subtitle={joinDetails([formatArea(areaHa), areaSource === 'manual' && t('detail.manualArea')])}
        leading={<FieldThumbnail boundary={boundary} />}
        actions={
          isOwner && (
            <IconButton
              icon={faPen}
              label={t('detail.editField', { name })}
              onPress={() => openScreen('FieldEdit', { fieldId })}
            />
          )
        }
        onPress={() => openScreen('Map', { fieldId })}
      />
    );
  }

  return (
    <PagedSection
      title={joinDetails([t('detail.fields'), fields.length > 0 && formatArea(sumAreas(fields))])}
      action={isOwner && !customer.archived && addAction}
      items={fields}
      renderItem={renderField}
      emptyMessage={t('detail.noFields')}
    />
  );
}
