import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faHandPointer } from '@fortawesome/free-solid-svg-icons/faHandPointer';
import { faSatelliteDish } from '@fortawesome/free-solid-svg-icons/faSatelliteDish';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { useStyles } from '@context/ThemeContext';
import { MAX_WALK_ACCURACY_METERS, MIN_VERTEX_COUNT } from '@domain/boundaries';
import { useLengthFormatter } from '@i18n/useLengthFormatter';

import { createStyles } from './BoundaryEditor.styles';
import { PositionNotice } from '../shared/PositionNotice';

function getDrawHint({ boundaryError, hasSelection, vertexCount }) {
  if (boundaryError) {
    return { key: `boundaryErrors.${boundaryError}`, icon: faCircleExclamation, color: 'error' };
  }
  if (hasSelection) {
    return { key: 'editor.selectedHint', icon: faHandPointer };
  }
  return { key: vertexCount < MIN_VERTEX_COUNT ? 'editor.drawHint' : 'editor.adjustHint', icon: faHandPointer };
}

function getWalkHint({ accuracyMeters }, formatLength) {
  return accuracyMeters <= MAX_WALK_ACCURACY_METERS
    ? { key: 'editor.walkHint', accuracy: formatLength(accuracyMeters), icon: faSatelliteDish, color: 'primary' }
    : { key: 'editor.weakSignalHint', icon: faSatelliteDish, color: 'warning' };
}

/** Says what to do next in the boundary editor. */
export function BoundaryHint({ draft, isWalking, positionState }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const formatLength = useLengthFormatter();
  if (isWalking && !positionState.position) {
    return <PositionNotice positionState={positionState} purpose={t('location.walkPurpose')} />;
  }
  const { key, accuracy, icon, color } = isWalking
    ? getWalkHint(positionState.position, formatLength)
    : getDrawHint(draft);

  return (
    <Row gap="md" style={styles.hint}>
      <Icon icon={icon} color={color} />
      <AppText variant="secondary" color={color}>
        {t(key, { accuracy })}
      </AppText>
    </Row>
  );
}
