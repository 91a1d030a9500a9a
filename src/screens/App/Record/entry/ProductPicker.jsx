import { useTranslation } from 'react-i18next';

import { IconTile } from '@components/atoms/IconTile';
import { EmptyState } from '@components/molecules/EmptyState';
import { PickerSheet } from '@components/organisms/PickerSheet';
import { useFormatters } from '@context/FormattersContext';
import { sortByName } from '@domain/collections';
import { getCompatibleUnits } from '@domain/quantities';
import { useTable } from '@hooks/useRecords';
import { joinDetails } from '@i18n/joinDetails';

import { getMasterDataIcon } from '../../MasterData/masterDataIcons';

/** A PickerSheet of the active products of one kind. */
export function ProductPicker({ kind, ...pickerProps }) {
  const { t } = useTranslation('record');
  const { locale, formatUnit } = useFormatters();
  const icon = getMasterDataIcon('products', { kind });
  const options = sortByName(useTable('products').values(), locale)
    .filter((product) => product.active && product.kind === kind)
    .map((product) => ({
      id: product.id,
      title: product.name,
      subtitle: joinDetails(getCompatibleUnits(product.unit).map((unit) => formatUnit(unit))),
      leading: <IconTile icon={icon} />,
    }));

  return (
    <PickerSheet
      options={options}
      emptyState={
        <EmptyState icon={icon} title={t('quantities.noProductsTitle')} message={t('quantities.noProductsMessage')} />
      }
      {...pickerProps}
    />
  );
}
