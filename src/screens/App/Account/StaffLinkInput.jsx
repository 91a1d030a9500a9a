import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@components/atoms/Avatar';
import { IconTile } from '@components/atoms/IconTile';
import { PickerInput } from '@components/organisms/PickerInput';
import { useFormatters } from '@context/FormattersContext';
import { sortByName } from '@domain/collections';
import { listLinkableStaff, NEW_STAFF_ID } from '@domain/team';
import { useTable } from '@hooks/useRecords';

/** value is a staff id, NEW_STAFF_ID or null. An invitation has no membershipId yet. */
export function StaffLinkInput({ membershipId, value, ...inputProps }) {
  const { t } = useTranslation('account');
  const { locale } = useFormatters();
  const staffById = useTable('staff');
  const linkableStaff = listLinkableStaff(staffById, useTable('memberships'), membershipId);
  const options = [
    { id: NEW_STAFF_ID, title: t('staff.create'), leading: <IconTile isRound icon={faPlus} /> },
    ...sortByName(linkableStaff, locale).map(({ id, name }) => ({ id, title: name, leading: <Avatar name={name} /> })),
  ];

  return (
    <PickerInput
      label={t('staff.label')}
      hint={t('staff.hint')}
      placeholder={t('staff.none')}
      text={value === NEW_STAFF_ID ? t('staff.create') : staffById.get(value)?.name}
      options={options}
      value={value}
      {...inputProps}
    />
  );
}
