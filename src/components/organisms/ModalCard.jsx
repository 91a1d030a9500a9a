import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';

import { useStyles } from '@context/ThemeContext';
import { spacing } from '@themes/layout';

import { createStyles } from './ModalCard.styles';
import { useEscapeKey } from './useEscapeKey';

const MAX_WIDTH = 460;
const MAX_HEIGHT_RATIO = 0.8;

/** A card in the middle of the space that the keyboard leaves. It is open while it is mounted. */
export function ModalCard({ label, isFullHeight = false, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const keyboardHeight = useKeyboardState((state) => state.height);
  const windowSize = useWindowDimensions();
  // On iOS, Paper applies maxWidth to the content but not to the card's background.
  const width = Math.min(windowSize.width - 2 * spacing.lg, MAX_WIDTH);
  const maxHeight = (windowSize.height - keyboardHeight) * MAX_HEIGHT_RATIO;
  useEscapeKey(onClose);

  return (
    <Portal>
      <Modal
        visible
        overlayAccessibilityLabel={t('actions.close')}
        style={{ paddingBottom: keyboardHeight }}
        contentContainerStyle={[styles.card, { width }]}
        onDismiss={onClose}
      >
        <View
          role="dialog"
          aria-label={label}
          style={[styles.content, isFullHeight ? { height: maxHeight } : { maxHeight }]}
        >
          {children}
        </View>
      </Modal>
    </Portal>
  );
}
