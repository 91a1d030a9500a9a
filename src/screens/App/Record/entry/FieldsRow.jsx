import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldThumbnail } from '@components/atoms/FieldThumbnail';
import { ListRow } from '@components/molecules/ListRow';
import { useFormatters } from '@context/FormattersContext';
import { sumAreas } from '@domain/workedArea';
import { useAction } from '@hooks/useAction';
import { useRepository } from '@hooks/useRepository';
import { joinDetails, joinNames } from '@i18n/joinDetails';
import { createWorkEntryRepository } from '@repositories/workEntryRepository';

import { FieldPicker } from '../../shared/FieldPicker';

export function FieldsRow({ workEntry, fields, customerId, isEditable }) {
  const { t } = useTranslation('record');
  const { formatArea } = useFormatters();
  const { setFields } = useRepository(createWorkEntryRepository);
  const runAction = useAction();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const count = fields.length;

  return (
    <>
      <ListRow
        title={joinNames(fields) || t(isEditable ? 'area.chooseFields' : 'area.noFields')}
        subtitle={count > 0 && joinDetails([t('area.fieldCount', { count }), formatArea(sumAreas(fields))])}
        leading={<FieldThumbnail boundary={fields[0]?.boundary} tone={count > 0 ? 'primary' : 'neutral'} />}
        onPress={isEditable ? () => setIsPickerOpen(true) : undefined}
      />
      {isPickerOpen && (
        <FieldPicker
          title={t('area.fields')}
          customerId={customerId}
          value={workEntry.fieldIds}
          onChange={(fieldIds) => runAction(() => setFields(workEntry.id, fieldIds))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
