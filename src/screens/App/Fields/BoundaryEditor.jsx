import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { usePreventRemove } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '@components/atoms/Row';
import { MapButton } from '@components/molecules/MapButton';
import { Screen } from '@components/organisms/Screen';
import { useStyles } from '@context/ThemeContext';
import { calculateBounds } from '@domain/bounds';
import { convertToVertex } from '@domain/geometry';
import { getDetailBounds } from '@domain/mapFocus';

import { AreaReadout } from './AreaReadout';
import { createStyles } from './BoundaryEditor.styles';
import { BoundaryHint } from './BoundaryHint';
import { BoundaryToolbar } from './BoundaryToolbar';
import { useBoundaryDraft } from './useBoundaryDraft';
import { useWalk } from './useWalk';
import { useEditorFocus } from '../shared/useEditorFocus';
import { WorkspaceMap } from '../shared/WorkspaceMap';

/** The full-screen map on which a boundary is drawn, adjusted or walked. Leaving it keeps the boundary as it is. */
export function BoundaryEditor({
  fieldName,
  boundary,
  otherFields,
  initialBounds,
  isInitiallyWalking,
  onChange,
  onClose,
}) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const draft = useBoundaryDraft(boundary, onChange);
  const { positionState, isWalking, setIsWalking } = useWalk(isInitiallyWalking, draft.addWalkFix);
  const { position } = positionState;
  const focus = useEditorFocus(initialBounds, position);
  const walkBounds = useMemo(
    () =>
      isWalking && position
        ? getDetailBounds(calculateBounds([convertToVertex(position), ...(boundary?.coordinates[0] ?? [])]))
        : null,
    [isWalking, position, boundary],
  );

  // The back button and the back swipe return to the form instead of leaving it.
  usePreventRemove(true, onClose);

  function handleMapPress(tappedPosition) {
    focus.keepFocus();
    draft.handleMapPress(tappedPosition);
  }

  function locateDevice() {
    focus.focusPosition();
    if (!position) {
      positionState.enableLocation();
    }
  }

  function stopWalking() {
    if (walkBounds) {
      focus.showBounds(walkBounds);
    }
    draft.finishWalk();
    setIsWalking(false);
  }

  return (
    <Screen
      title={t('field.outline')}
      subtitle={fieldName}
      headerTrailing={<AreaReadout areaHa={draft.areaHa} vertexCount={draft.vertexCount} />}
      isScrollable={false}
      maxWidth="100%"
      footer={
        <View style={styles.footer}>
          <BoundaryHint draft={draft} isWalking={isWalking} positionState={positionState} />
          <BoundaryToolbar
            draft={draft}
            isWalking={isWalking}
            onStartWalking={() => setIsWalking(true)}
            onStopWalking={stopWalking}
            onDone={onClose}
          />
        </View>
      }
      onBack={onClose}
    >
      <WorkspaceMap
        fields={otherFields}
        focusBounds={walkBounds ?? focus.focusBounds}
        position={position}
        draft={isWalking ? { ...draft.mapDraft, handleVertices: [], isInvalid: false } : draft.mapDraft}
        onPress={isWalking ? undefined : handleMapPress}
        onUserMove={focus.keepFocus}
      />
      {!isWalking && (
        <Row style={styles.mapButtons}>
          {draft.canUndo && (
            <MapButton icon={faRotateLeft} label={t('actions.undo')} color="onSurface" onPress={draft.undoChange} />
          )}
          {(position || positionState.canEnableLocation) && (
            <MapButton icon={faLocationCrosshairs} label={t('view.locate')} onPress={locateDevice} />
          )}
        </Row>
      )}
    </Screen>
  );
}
