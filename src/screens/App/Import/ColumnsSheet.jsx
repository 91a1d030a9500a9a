import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@components/atoms/Card';
import { Pill } from '@components/atoms/Pill';
import { ListRow } from '@components/molecules/ListRow';
import { PickerInput } from '@components/organisms/PickerInput';
import { PickerSheet } from '@components/organisms/PickerSheet';
import { Sheet } from '@components/organisms/Sheet';
import { CUSTOMER_ROLES, listMissingRoles } from '@domain/imports/customerColumns';
import { FIELD_ROLES } from '@domain/imports/fieldColumns';
import { listColumns } from '@domain/imports/importRows';

import { formatColumnName } from './columnNames';

const ROLES_BY_KIND = { customers: CUSTOMER_ROLES, fields: FIELD_ROLES };
const NO_COLUMN_ID = 'none';

/** Shows the column of each role in one of `sources`. onChange receives that source with a column changed. */
export function ColumnsSheet({ kind, sources, onChange, onClose }) {
  const { t } = useTranslation('imports');
  const [sourceIndex, setSourceIndex] = useState(sources[0].index);
  const [editedRole, setEditedRole] = useState(null);
  const source = sources.find(({ index }) => index === sourceIndex);
  const columns = useMemo(() => listColumns(source), [source]);
  const missingRoles = kind === 'customers' ? listMissingRoles(source.columns) : [];

  function changeColumn(optionId) {
    onChange({ ...source, columns: { ...source.columns, [editedRole]: optionId === NO_COLUMN_ID ? null : optionId } });
  }

  function getPillProps(role) {
    if (source.columns[role] !== null) {
      return { label: formatColumnName(t, source, source.columns[role]), tone: 'primary' };
    }
    return missingRoles.includes(role)
      ? { label: t('columns.required'), tone: 'warning' }
      : { label: t('columns.none') };
  }

  return (
    <>
      <Sheet title={t('columns.title')} action={{ label: t('actions.done'), onPress: onClose }} onClose={onClose}>
        {sources.length > 1 && (
          <PickerInput
            label={t(`${kind}.source`)}
            text={source.name}
            options={sources.map(({ index, name }) => ({ id: index, title: name }))}
            value={sourceIndex}
            onChange={setSourceIndex}
          />
        )}
        <Card>
          {ROLES_BY_KIND[kind].map((role) => (
            <ListRow
              key={role}
              hasChevron
              title={t(`${kind}.roles.${role}`)}
              subtitle={columns.find(({ index }) => index === source.columns[role])?.example}
              value={<Pill {...getPillProps(role)} />}
              onPress={() => setEditedRole(role)}
            />
          ))}
        </Card>
      </Sheet>
      {editedRole && (
        <PickerSheet
          title={t(`${kind}.roles.${editedRole}`)}
          options={[
            { id: NO_COLUMN_ID, title: t('columns.none') },
            ...columns.map(({ index, example }) => ({
              id: index,
              title: formatColumnName(t, source, index),
              subtitle: example,
            })),
          ]}
          value={source.columns[editedRole] ?? NO_COLUMN_ID}
          onChange={changeColumn}
          onClose={() => setEditedRole(null)}
        />
      )}
    </>
  );
}
