import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faSatelliteDish } from '@fortawesome/free-solid-svg-icons/faSatelliteDish';
import { useTranslation } from 'react-i18next';

import { Notice } from '@components/molecules/Notice';

const APPEARANCES = {
  undetermined: { tone: 'info', icon: faLocationArrow },
  denied: { tone: 'warning', icon: faLocationArrow },
  searching: { tone: 'neutral', icon: faSatelliteDish },
  unavailable: { tone: 'warning', icon: faSatelliteDish },
};

/**
 * Explains why there is no position and offers the way to get one. `positionState` is the result of usePosition, and
 * `purpose` says what the permission is needed for.
 */
export function PositionNotice({ positionState, purpose }) {
  const { t } = useTranslation('map');
  const { positionStatus, canEnableLocation, enableLocation } = positionState;
  if (!(positionStatus in APPEARANCES)) {
    return null;
  }

  const messages = {
    undetermined: purpose,
    denied: canEnableLocation ? purpose : `${purpose} ${t('location.blockedMessage')}`,
    searching: t('location.searchingMessage'),
    unavailable: t('location.unavailableMessage'),
  };
  const actionLabel = t(positionStatus === 'unavailable' ? 'actions.retry' : 'location.enable');

  return (
    <Notice
      {...APPEARANCES[positionStatus]}
      title={t(`location.${positionStatus}Title`)}
      message={messages[positionStatus]}
      action={canEnableLocation ? { label: actionLabel, onPress: enableLocation } : undefined}
    />
  );
}
