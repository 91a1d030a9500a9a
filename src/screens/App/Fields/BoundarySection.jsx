import { faDrawPolygon } from '@fortawesome/free-solid-svg-icons/faDrawPolygon';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Button } from '@components/atoms/Button';
import { Column } from '@components/atoms/Column';
import { Row } from '@components/atoms/Row';
import { DecimalInput } from '@components/molecules/DecimalInput';
import { Notice } from '@components/molecules/Notice';
import { Section } from '@components/molecules/Section';
import { useFormatters } from '@context/FormattersContext';
import { measureBoundary, splitBoundary } from '@domain/boundaries';
import { calculateBounds } from '@domain/bounds';
import { getDetailBounds } from '@domain/mapFocus';
import { joinDetails } from '@i18n/joinDetails';

import { StaticMap } from '../shared/StaticMap';

/** The form's section for a field with a boundary: its picture, its area and the manual override. */
export function BoundarySection({ form, otherFields, onEdit }) {
  const { t } = useTranslation('map');
  const { formatArea } = useFormatters();
  const { boundary, manualAreaHa } = form.values;
  const { vertices, holes } = splitBoundary(boundary);
  const { areaHa, boundaryError } = useMemo(() => measureBoundary(boundary), [boundary]);
  const focusBounds = useMemo(() => getDetailBounds(calculateBounds(boundary.coordinates[0])), [boundary]);

  return (
    <Section isPadded title={t('field.outline')}>
      <StaticMap
        label={t('field.outline')}
        fields={otherFields}
        focusBounds={focusBounds}
        draft={{ vertices, holes, handleVertices: [], isInvalid: Boolean(boundaryError) }}
      />
      {boundaryError && <Notice tone="error" message={t(`boundaryErrors.${boundaryError}`)} />}
      <Row isWrapping justify="space-between">
        <Column>
          {!boundaryError && (
            <AppText variant="figure" style={manualAreaHa !== null && { textDecorationLine: 'line-through' }}>
              {formatArea(areaHa)}
            </AppText>
          )}
          <AppText variant="caption">
            {joinDetails([
              t('field.cornerCount', { count: vertices.length }),
              holes.length > 0 && t('field.holeCount', { count: holes.length }),
            ])}
          </AppText>
        </Column>
        <Button label={t('field.editOutline')} icon={faDrawPolygon} variant="tonal" size="medium" onPress={onEdit} />
      </Row>
      <DecimalInput
        label={t('field.manualArea')}
        hint={t('field.manualAreaHint')}
        suffix={t('units.ha')}
        {...form.getInputProps('manualAreaHa')}
      />
    </Section>
  );
}
