import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Card } from '@components/atoms/Card';
import { Notice } from '@components/molecules/Notice';
import { useFormatters } from '@context/FormattersContext';
import { findByIds } from '@domain/collections';
import { getAreaExcessPercent, sumAreas } from '@domain/workedArea';
import { useTable } from '@hooks/useRecords';

import { FieldsRow } from './FieldsRow';
import { FigureInputRow } from './FigureInputRow';
import { ReadOnlyFigureRow } from './ReadOnlyFigureRow';
import { RemainingAreaNotice } from './RemainingAreaNotice';

export function AreaSection({ workEntry, customerId, form, isEditable }) {
  const { t } = useTranslation('record');
  const { formatArea, formatPercent } = useFormatters();
  const fields = findByIds(useTable('fields'), workEntry.fieldIds);
  const excessPercent = getAreaExcessPercent(workEntry.areaHa, fields);

  return (
    <>
      <Card>
        <FieldsRow workEntry={workEntry} fields={fields} customerId={customerId} isEditable={isEditable} />
        {isEditable ? (
          <FigureInputRow label={t('area.worked')} unit={t('units.ha')} {...form.getInputProps('areaHa')}>
            <AppText variant="rowTitle">{t('area.worked')}</AppText>
          </FigureInputRow>
        ) : (
          <ReadOnlyFigureRow title={t('area.worked')} figure={formatArea(workEntry.areaHa)} />
        )}
      </Card>
      {excessPercent !== null && (
        <Notice
          tone="warning"
          message={t('area.excess', {
            area: formatArea(workEntry.areaHa),
            percent: formatPercent(excessPercent),
            fieldsArea: formatArea(sumAreas(fields)),
          })}
        />
      )}
      {isEditable && (
        <RemainingAreaNotice workEntry={workEntry} onUseArea={(areaHa) => form.setInput('areaHa', areaHa)} />
      )}
    </>
  );
}
