import { useTranslation } from 'react-i18next';

import { IconTile } from '@components/atoms/IconTile';
import { EmptyState } from '@components/molecules/EmptyState';
import { PickerInput } from '@components/organisms/PickerInput';
import { useFormatters } from '@context/FormattersContext';
import { findByIds, sortByName } from '@domain/collections';
import { useTable } from '@hooks/useRecords';
import { joinNames } from '@i18n/joinDetails';

import { getMasterDataIcon } from '../MasterData/masterDataIcons';

/** Chooses the machines or products of one default list. An inactive record stays listed while it is chosen. */
export function DefaultListInput({ label, table, kind, value, onChange }) {
  const { t } = useTranslation('masterData');
  const { locale } = useFormatters();
  const recordsById = useTable(table);
  const icon = getMasterDataIcon(table, { kind });
  const options = sortByName(recordsById.values(), locale)
    .filter((record) => record.kind === kind && (record.active || value.includes(record.id)))
    .map(({ id, name, type }) => ({ id, title: name, subtitle: type, leading: <IconTile icon={icon} /> }));

  return (
    <PickerInput
      isMultiple
      label={label}
      text={joinNames(findByIds(recordsById, value))}
      placeholder={t('none')}
      options={options}
      emptyState={<EmptyState icon={icon} title={t(`${table}.empty`)} message={t('addUnderMore')} />}
      value={value}
      onChange={onChange}
    />
  );
}
