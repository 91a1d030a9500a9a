import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Button } from '@components/atoms/Button';
import { Column } from '@components/atoms/Column';
import { useFormatters } from '@context/FormattersContext';
import { useStyles } from '@context/ThemeContext';
import { findNearestFields } from '@domain/fieldIndex';
import { useMapFields } from '@hooks/useMapFields';

import { createStyles } from './MapScreen.styles';

export function NoNearbyFields({ position, onShowField }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const { formatDistance } = useFormatters();
  const fields = useMapFields();
  const [nearest] = useMemo(() => findNearestFields(fields, position, { maxCount: 1 }), [fields, position]);

  return (
    <Column gap="md" style={styles.listMessage}>
      <AppText color="onSurfaceVariant">{t('nearby.emptyMessage')}</AppText>
      <Button
        label={t('nearby.showNearest', { distance: formatDistance(nearest.distanceMeters) })}
        icon={faLocationArrow}
        variant="tonal"
        size="medium"
        onPress={() => onShowField(nearest.field)}
      />
    </Column>
  );
}
