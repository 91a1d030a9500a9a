import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { getFieldBounds, mergeBounds } from '@domain/bounds';
import { findByIds } from '@domain/collections';
import { getDetailBounds } from '@domain/mapFocus';
import { useRecordsSelector } from '@hooks/useRecords';
import { joinNames } from '@i18n/joinDetails';

import { StaticMap } from './StaticMap';

/** Highlights the fields with fieldIds among their neighbours. Renders nothing if none of them exists. */
export function FieldsPreview({ fieldIds, height }) {
  const { t } = useTranslation('map');
  const fields = useRecordsSelector(useShallow((records) => findByIds(records.fields, fieldIds)));
  const getFieldAppearance = useCallback((field) => (fields.includes(field) ? 'current' : 'idle'), [fields]);
  const focusBounds = useMemo(
    () => (fields.length > 0 ? getDetailBounds(mergeBounds(fields.map(getFieldBounds))) : null),
    [fields],
  );

  return (
    focusBounds && (
      <StaticMap
        label={t('preview', { names: joinNames(fields) })}
        height={height}
        focusBounds={focusBounds}
        getFieldAppearance={getFieldAppearance}
      />
    )
  );
}
