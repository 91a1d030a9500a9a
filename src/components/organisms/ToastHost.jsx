import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useTheme } from '@context/ThemeContext';
import { spacing } from '@themes/layout';
import { BAR_MAX_FONT_SCALE } from '@themes/typography';

import { styles } from './ToastHost.styles';
import { useFooterFrame } from './useFooterFrame';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Row';
import { Touchable } from '../atoms/Touchable';

/** Clears the tab bar and a floating button. */
const MIN_BOTTOM_OFFSET = 156;

const TOAST_TYPES = {
  success: { icon: faCircleCheck, foreground: 'inverseOnSurface', background: 'inverseSurface' },
  error: { icon: faCircleExclamation, foreground: 'errorContainer', background: 'error' },
};

function ToastCard({ type, message, action, onHide }) {
  const { colors } = useTheme();
  const { icon, foreground, background } = TOAST_TYPES[type];

  function handleAction() {
    onHide();
    action.onPress();
  }

  return (
    <Row gap="md" style={[styles.toast, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} />
      <AppText
        role="alert"
        variant="label"
        color={foreground}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable style={styles.action} onPress={handleAction}>
          <AppText variant="label" color="inversePrimary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

function renderToast({ type, text1, props, isVisible, hide }) {
  return isVisible && <ToastCard type={type} message={text1} action={props.action} onHide={hide} />;
}

export function ToastHost() {
  const { isWideLayout } = useTheme();
  const insets = useSafeAreaInsets();
  // The library's own avoidKeyboard works on iOS only.
  const keyboardHeight = useKeyboardState((state) => state.height);
  const footerFrame = useFooterFrame();
  const bottom = Math.max(
    Math.max(insets.bottom, keyboardHeight) + MIN_BOTTOM_OFFSET,
    Math.max(footerFrame.bottom, keyboardHeight) + footerFrame.height + spacing.md,
  );

  // The library reads bottomOffset only when a toast appears, and a toast often outlasts its screen.
  return (
    <View style={[styles.area, isWideLayout && styles.wideArea, { bottom }]}>
      <Toast
        position={isWideLayout ? 'top' : 'bottom'}
        topOffset={insets.top + spacing.lg}
        bottomOffset={0}
        avoidKeyboard={false}
        config={{ success: renderToast, error: renderToast }}
      />
    </View>
  );
}
