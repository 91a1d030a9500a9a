import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';

import { CardSheet } from './CardSheet';
import { EmptyWorkspaceCard } from './EmptyWorkspaceCard';
import { FieldCard } from './FieldCard';
import { ListSheet } from './ListSheet';
import { PositionNotice } from '../shared/PositionNotice';

/** The bottom sheet of the narrow layout. It shows one thing: the first step, a field, the location prompt or the list. */
export function MapSheet({ mapState, positionState, ...sheetProps }) {
  const { t } = useTranslation('map');
  const { position } = positionState;
  const field = mapState.selectedField ?? (mapState.isListOpen ? null : mapState.currentField);
  const listButton = (
    <Button
      label={t(position ? 'nearby.title' : 'nearby.allTitle')}
      icon={faChevronUp}
      variant="plain"
      size="medium"
      onPress={mapState.showList}
    />
  );

  if (!mapState.hasFields) {
    return (
      <CardSheet {...sheetProps}>
        <EmptyWorkspaceCard positionState={positionState} />
      </CardSheet>
    );
  }
  if (field) {
    return (
      <CardSheet {...sheetProps} onClose={mapState.closeCard}>
        <FieldCard
          field={field}
          position={position}
          isCurrent={field === mapState.currentField}
          dismissButton={listButton}
        />
      </CardSheet>
    );
  }
  if (!position && !mapState.isListOpen) {
    return (
      <CardSheet {...sheetProps}>
        <PositionNotice positionState={positionState} purpose={t('location.mapPurpose')} />
        {listButton}
      </CardSheet>
    );
  }
  return <ListSheet mapState={mapState} positionState={positionState} {...sheetProps} />;
}
