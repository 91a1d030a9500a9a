import { faAddressBook } from '@fortawesome/free-solid-svg-icons/faAddressBook';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@components/atoms/Avatar';
import { EmptyState } from '@components/molecules/EmptyState';
import { PickerSheet } from '@components/organisms/PickerSheet';
import { useFormatters } from '@context/FormattersContext';
import { sortByName } from '@domain/collections';
import { useIsOwner } from '@hooks/useMembership';
import { useTable } from '@hooks/useRecords';

/** A PickerSheet of the customers that are not archived, or with shouldIncludeArchived of all. */
export function CustomerPicker({ shouldIncludeArchived = false, ...pickerProps }) {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const isOwner = useIsOwner();
  const customers = useTable('customers');
  const options = useMemo(
    () =>
      sortByName(customers.values(), locale)
        .filter((customer) => shouldIncludeArchived || !customer.archived)
        .map(({ id, name, town }) => ({ id, title: name, subtitle: town, leading: <Avatar name={name} /> })),
    [customers, shouldIncludeArchived, locale],
  );
  const message = t(isOwner ? 'pickers.noCustomersOwner' : 'pickers.noCustomersWorker');

  return (
    <PickerSheet
      options={options}
      emptyState={<EmptyState icon={faAddressBook} title={t('pickers.noCustomers')} message={message} />}
      {...pickerProps}
    />
  );
}
