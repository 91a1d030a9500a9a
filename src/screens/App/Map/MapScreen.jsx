import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@components/atoms/Column';
import { FieldsIllustration } from '@components/atoms/FieldsIllustration';
import { useStyles, useTheme } from '@context/ThemeContext';
import { useWorkspace } from '@context/WorkspaceContext';
import { usePosition } from '@hooks/usePosition';
import { useSettings } from '@hooks/useSettings';
import { getMapColors } from '@themes/mapColors';

import { MapControls } from './MapControls';
import { createStyles, RADIUS_CARD_HEIGHT, SIDE_PANEL_INSET, TOP_BAR_HEIGHT } from './MapScreen.styles';
import { MapSheet } from './MapSheet';
import { MapSidePanel } from './MapSidePanel';
import { MapTopBar } from './MapTopBar';
import { useFieldAppearance } from './useFieldAppearance';
import { useMapState } from './useMapState';
import { WorkspaceMap } from '../shared/WorkspaceMap';

/** The height of a usual field card, assumed until the sheet is measured. */
const ESTIMATED_SHEET_HEIGHT = 280;

/** Google Maps on Android throws if its padding leaves no room for the camera's bounds. */
const MIN_UNCOVERED_HEIGHT = 48;

function calculateInsets({ isWideLayout, isRadiusOpen, safeAreaTop, screenHeight, sheetHeight }) {
  const barBottom = safeAreaTop + TOP_BAR_HEIGHT;
  if (isWideLayout) {
    return { top: barBottom, right: 0, bottom: 0, left: SIDE_PANEL_INSET };
  }
  const top = isRadiusOpen ? barBottom + RADIUS_CARD_HEIGHT : barBottom;
  return {
    top: Math.min(top, screenHeight - sheetHeight - MIN_UNCOVERED_HEIGHT),
    right: 0,
    bottom: sheetHeight,
    left: 0,
  };
}

export function MapScreen({ route }) {
  const { isDark, isWideLayout } = useTheme();
  const styles = useStyles(createStyles);
  const { isSampleMode } = useWorkspace();
  const { mapType } = useSettings();
  const isFocused = useIsFocused();
  const safeAreaTop = useSafeAreaInsets().top;
  const positionState = usePosition();
  const mapState = useMapState(positionState.position, route.params);
  const getFieldAppearance = useFieldAppearance(mapState.currentField?.id);
  const [hasTiles, setHasTiles] = useState(false);
  const [screenHeight, setScreenHeight] = useState(useWindowDimensions().height);
  const [sheetHeight, setSheetHeight] = useState(ESTIMATED_SHEET_HEIGHT);

  const hasMapContent = Boolean(positionState.position ?? mapState.workspacePosition);
  const isSatellite = hasMapContent && hasTiles && mapType === 'satellite';
  const { isRadiusOpen } = mapState;
  const insets = calculateInsets({ isWideLayout, isRadiusOpen, safeAreaTop, screenHeight, sheetHeight });

  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent }) => setScreenHeight(nativeEvent.layout.height || screenHeight)}
    >
      {isFocused && !isSampleMode && <StatusBar style={isDark || isSatellite ? 'light' : 'dark'} />}
      {hasMapContent ? (
        <WorkspaceMap
          getFieldAppearance={getFieldAppearance}
          focusBounds={mapState.focus.focusBounds}
          insets={insets}
          selectedFieldId={mapState.selectedField?.id}
          position={positionState.position}
          radiusMeters={mapState.radiusMeters}
          onFieldPress={mapState.selectField}
          onPress={mapState.goBack}
          onUserMove={mapState.focus.stopFollowing}
          onTileSupportChange={setHasTiles}
        />
      ) : (
        <Column align="center" justify="center" style={[styles.overlay, insets]}>
          <FieldsIllustration icon={faLocationDot} />
        </Column>
      )}
      {hasMapContent && (isWideLayout || !isRadiusOpen) && (
        <MapControls
          mapState={mapState}
          positionState={positionState}
          insets={insets}
          uncoveredHeight={screenHeight - insets.top - insets.bottom}
          hasTiles={hasTiles}
          mapColors={getMapColors({ isDark, isSatellite })}
        />
      )}
      <MapTopBar mapState={mapState} positionState={positionState} left={insets.left} />
      {isWideLayout ? (
        <MapSidePanel mapState={mapState} positionState={positionState} />
      ) : (
        <MapSheet
          mapState={mapState}
          positionState={positionState}
          screenHeight={screenHeight}
          onHeightChange={setSheetHeight}
        />
      )}
    </View>
  );
}
