import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@components/atoms/Button';
import { Notice } from '@components/molecules/Notice';
import { Screen } from '@components/organisms/Screen';
import { useTheme } from '@context/ThemeContext';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { sizes, spacing } from '@themes/layout';

/**
 * A Screen for the result of useForm: a submit button, the form's error, and a question before input is discarded.
 * In the wide layout the button follows the inputs, and secondaryContent follows the button.
 */
export function FormScreen({ form, submitLabel, hasDiscardGuard = true, secondaryContent, children, ...screenProps }) {
  const { t } = useTranslation();
  const { isWideLayout } = useTheme();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isFooterInline = isWideLayout && !isKeyboardVisible;
  useDiscardGuard(hasDiscardGuard && form.dirty && !form.isSubmitting);

  return (
    <Screen
      maxWidth={sizes.formWidth}
      isFooterInline={isFooterInline}
      footer={
        <>
          {Boolean(form.errorMessage) && <Notice tone="error" message={form.errorMessage} />}
          <Button label={submitLabel ?? t('actions.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
          {isFooterInline && secondaryContent && <View style={{ marginTop: spacing.xl }}>{secondaryContent}</View>}
        </>
      }
      {...screenProps}
    >
      {children}
      {!isFooterInline && secondaryContent}
    </Screen>
  );
}
