import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { faCircleDot } from '@fortawesome/free-solid-svg-icons/faCircleDot';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Icon } from '@components/atoms/Icon';
import { Touchable } from '@components/atoms/Touchable';
import { useStyles } from '@context/ThemeContext';
import { findFieldsWithinRadius } from '@domain/fieldIndex';
import { useMapFields } from '@hooks/useMapFields';
import { useLengthFormatter } from '@i18n/useLengthFormatter';
import { BAR_MAX_FONT_SCALE } from '@themes/typography';

import { createStyles } from './MapScreen.styles';

/** Counts the fields within the radius and opens its slider. It is disabled without a position. */
export function RadiusButton({ position, radiusMeters, isExpanded, onPress }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const formatLength = useLengthFormatter();
  const fields = useMapFields();
  const count = useMemo(
    () => position && findFieldsWithinRadius(fields, position, radiusMeters).length,
    [fields, position, radiusMeters],
  );
  const color = position ? 'onSurface' : 'onSurfaceVariant';

  // `disabled` rather than isDisabled, whose translucent look is unreadable on a map.
  return (
    <Touchable aria-expanded={isExpanded} disabled={!position} style={styles.radiusButton} onPress={onPress}>
      <Icon icon={faCircleDot} color={position ? color : 'outline'} size={15} />
      <AppText variant="label" color={color} numberOfLines={2} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {position ? t('radius.summary', { count, radius: formatLength(radiusMeters) }) : t('radius.disabled')}
      </AppText>
      {position && <Icon icon={isExpanded ? faChevronUp : faChevronDown} color={color} size={13} />}
    </Touchable>
  );
}
