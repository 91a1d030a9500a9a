import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useState } from 'react';

import { Column } from '@components/atoms/Column';
import { useStyles } from '@context/ThemeContext';

import { createStyles } from './MapScreen.styles';
import { PersistentSheet } from './PersistentSheet';

const HANDLE_HEIGHT = 24;
const MAX_HEIGHT_RATIO = 0.66;

/** A sheet as tall as its content, which scrolls under large text. With onClose it can be swiped down. */
export function CardSheet({ screenHeight, onHeightChange, onClose, children }) {
  const styles = useStyles(createStyles);
  const [contentHeight, setContentHeight] = useState(0);
  const maxHeight = screenHeight * MAX_HEIGHT_RATIO;

  useEffect(() => {
    if (contentHeight > 0) {
      onHeightChange(Math.min(contentHeight + HANDLE_HEIGHT, maxHeight));
    }
  }, [contentHeight, maxHeight, onHeightChange]);

  return (
    <PersistentSheet enablePanDownToClose={Boolean(onClose)} maxDynamicContentSize={maxHeight} onClose={onClose}>
      <BottomSheetScrollView>
        <Column
          gap="xs"
          style={styles.sheetContent}
          onLayout={({ nativeEvent: { layout } }) => setContentHeight(layout.height)}
        >
          {children}
        </Column>
      </BottomSheetScrollView>
    </PersistentSheet>
  );
}
