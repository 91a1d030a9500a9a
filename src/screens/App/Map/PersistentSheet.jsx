import BottomSheet from '@gorhom/bottom-sheet';

import { createStyles as createSheetStyles } from '@components/organisms/Sheet.styles';
import { useStyles } from '@context/ThemeContext';
import { shadows } from '@themes/layout';

/** A bottom sheet without a backdrop, so that the map above it stays usable. */
export function PersistentSheet(sheetProps) {
  const styles = useStyles(createSheetStyles);

  return (
    <BottomSheet
      accessible={false}
      backgroundStyle={[styles.background, { boxShadow: shadows.floating }]}
      handleIndicatorStyle={styles.handle}
      {...sheetProps}
    />
  );
}
