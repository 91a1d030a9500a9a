import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@components/atoms/IconButton';
import { spacing } from '@themes/layout';

import { TOP_BAR_HEIGHT } from './MapScreen.styles';
import { NearbyFields } from './NearbyFields';
import { PersistentSheet } from './PersistentSheet';

const COLLAPSED_HEIGHT_RATIO = 0.38;

export function ListSheet({ mapState, positionState, screenHeight, onHeightChange }) {
  const { t } = useTranslation('map');
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedHeight = Math.round(screenHeight * COLLAPSED_HEIGHT_RATIO);
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);

  useEffect(() => {
    onHeightChange(collapsedHeight);
  }, [collapsedHeight, onHeightChange]);

  // The expanded sheet would cover the radius slider.
  useEffect(() => {
    if (mapState.isRadiusOpen) {
      sheetRef.current.collapse();
    }
  }, [mapState.isRadiusOpen]);

  return (
    <PersistentSheet
      ref={sheetRef}
      enableDynamicSizing={false}
      snapPoints={snapPoints}
      topInset={insets.top + TOP_BAR_HEIGHT + spacing.md}
      onChange={(index) => setIsExpanded(index > 0)}
    >
      <NearbyFields
        List={BottomSheetFlatList}
        mapState={mapState}
        positionState={positionState}
        headerButton={
          <IconButton
            icon={isExpanded ? faChevronDown : faChevronUp}
            label={t(isExpanded ? 'nearby.showMap' : 'nearby.showAll')}
            onPress={() => sheetRef.current.snapToIndex(isExpanded ? 0 : 1)}
          />
        }
      />
    </PersistentSheet>
  );
}
