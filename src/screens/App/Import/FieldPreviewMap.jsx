import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@components/atoms/Card';
import { FigureRow } from '@components/molecules/FigureRow';
import { Notice } from '@components/molecules/Notice';
import { useFormatters } from '@context/FormattersContext';
import { useTheme } from '@context/ThemeContext';
import { getBoundsCenter, getFieldBounds, mergeBounds } from '@domain/bounds';
import { indexById } from '@domain/collections';
import { calculateDistance } from '@domain/distances';
import { getHomePosition } from '@domain/geometry';
import { getDetailBounds } from '@domain/mapFocus';
import { sumAreas } from '@domain/workedArea';
import { useCompany } from '@hooks/useRecords';

import { WorkspaceMap } from '../shared/WorkspaceMap';

const MAP_HEIGHTS = { narrow: 170, wide: 240 };

/** Swapped axes or a wrong UTM zone put a field at least this far from where it belongs. */
const WARNING_DISTANCE_METERS = 300_000;

/** Borrows the map's customer status colours, so that a field is amber wherever its thumbnail is. */
const UNSELECTED_APPEARANCES = { ready: 'idle', unassigned: 'in_progress', duplicate: 'archived' };

function buildMapContent(rows) {
  const fields = rows
    .filter((row) => row.status !== 'invalid')
    .map(({ id, status, attributes }) => ({ id, status, ...attributes }));
  if (fields.length === 0) {
    return null;
  }
  return { fields: indexById(fields), focusBounds: getDetailBounds(mergeBounds(fields.map(getFieldBounds))) };
}

/** Draws the boundaries of an import with their totals, and warns if they lie far from the company's home point. */
export function FieldPreviewMap({ rowGroups }) {
  const { t } = useTranslation('imports');
  const { formatArea, formatDistance, formatNumber } = useFormatters();
  const { isWideLayout } = useTheme();
  const homePosition = getHomePosition(useCompany());
  const content = useMemo(() => buildMapContent(rowGroups.all), [rowGroups.all]);
  const getFieldAppearance = useMemo(() => {
    const selectedRowsById = indexById(rowGroups.selected);
    return (field) => (selectedRowsById.has(field.id) ? 'done' : UNSELECTED_APPEARANCES[field.status]);
  }, [rowGroups.selected]);

  if (!content) {
    return null;
  }
  const { fields, focusBounds } = content;
  const selectedAreaHa = sumAreas(rowGroups.selected.map((row) => row.attributes));
  const distanceMeters = homePosition ? calculateDistance(homePosition, getBoundsCenter(focusBounds)) : 0;
  return (
    <>
      <Card>
        <View
          accessible
          role="img"
          aria-label={t('fields.map')}
          style={{ height: isWideLayout ? MAP_HEIGHTS.wide : MAP_HEIGHTS.narrow }}
        >
          <WorkspaceMap isStatic fields={fields} focusBounds={focusBounds} getFieldAppearance={getFieldAppearance} />
        </View>
        <FigureRow
          figures={[
            { label: t('fields.figures.found'), value: formatNumber(rowGroups.all.length) },
            { label: t('fields.figures.selected'), value: formatNumber(rowGroups.selected.length) },
            { label: t('fields.figures.area'), value: formatArea(selectedAreaHa) },
          ]}
        />
      </Card>
      {distanceMeters > WARNING_DISTANCE_METERS && (
        <Notice
          tone="warning"
          title={t('fields.distantTitle', { distance: formatDistance(distanceMeters) })}
          message={t('fields.distantMessage')}
        />
      )}
    </>
  );
}
