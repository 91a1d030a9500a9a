import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { Column } from '@components/atoms/Column';
import { SheetHeader } from '@components/organisms/SheetHeader';
import { convertToPosition, convertToVertex } from '@domain/geometry';
import { getCloseBounds } from '@domain/mapFocus';
import { spacing } from '@themes/layout';

import { PositionNotice } from './PositionNotice';
import { useEditorFocus } from './useEditorFocus';
import { WorkspaceMap } from './WorkspaceMap';

/** The content of PositionInput's dialog. `positionState` is the result of usePosition. */
export function PositionPicker({ title, value, positionState, onConfirm, onCancel }) {
  const { t } = useTranslation('map');
  const { position } = positionState;
  const { focusBounds, focusPosition, keepFocus } = useEditorFocus(value && getCloseBounds(value), position);
  const [tappedPosition, setTappedPosition] = useState(value);
  const [isUsingDevicePosition, setIsUsingDevicePosition] = useState(false);
  const pinPosition = isUsingDevicePosition ? position : tappedPosition;

  function selectTappedPosition(nextPosition) {
    keepFocus();
    setIsUsingDevicePosition(false);
    setTappedPosition(nextPosition);
  }

  function selectDevicePosition() {
    focusPosition();
    setIsUsingDevicePosition(true);
    if (positionState.positionStatus === 'undetermined') {
      positionState.enableLocation();
    }
  }

  return (
    <Column flex={1} gap="sm" style={{ padding: spacing.lg, paddingTop: spacing.sm }}>
      <Column>
        <SheetHeader title={title} action={{ label: t('actions.cancel'), onPress: onCancel }} />
        <AppText variant="secondary">{t('pin.hint')}</AppText>
      </Column>
      <Card style={{ flex: 1 }}>
        <WorkspaceMap
          focusBounds={focusBounds}
          position={position}
          pinPosition={pinPosition}
          onPress={selectTappedPosition}
          onUserMove={keepFocus}
        />
      </Card>
      {isUsingDevicePosition && !position ? (
        <PositionNotice positionState={positionState} purpose={t('location.pinPurpose')} />
      ) : (
        <Button
          label={t('pin.useMine')}
          icon={faLocationCrosshairs}
          variant="tonal"
          size="medium"
          onPress={selectDevicePosition}
        />
      )}
      <Button
        label={t('pin.confirm')}
        isDisabled={!pinPosition}
        onPress={() => onConfirm(convertToPosition(convertToVertex(pinPosition)))}
      />
    </Column>
  );
}
