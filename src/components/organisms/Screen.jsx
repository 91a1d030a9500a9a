import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles, useTheme } from '@context/ThemeContext';
import { sizes, spacing } from '@themes/layout';

import { createStyles } from './Screen.styles';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader } from './ScreenHeader';
import { useBackAction } from './useBackAction';
import { AppRefreshControl } from '../atoms/AppRefreshControl';

/**
 * The frame of a screen: header, body and a fixed footer. The body scrolls and keeps a focused input above the
 * keyboard; a screen whose body is a list or a map sets isScrollable to false. With isFooterInline, the footer follows
 * a body that is shorter than the window.
 */
export function Screen({
  title,
  subtitle,
  headerTrailing,
  headerExtension,
  footer,
  maxWidth = sizes.contentWidth,
  isScrollable = true,
  isFooterInline = false,
  onBack,
  onRefresh,
  children,
}) {
  const { isWideLayout } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const goBack = useBackAction();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, isWideLayout && styles.wideScreen]}>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        trailing={headerTrailing}
        maxWidth={maxWidth}
        onBack={onBack ?? goBack}
      >
        {headerExtension}
      </ScreenHeader>
      {isScrollable ? (
        <View style={isFooterInline ? styles.contentSizedBody : styles.fullHeightBody}>
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + spacing.xxxl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.scrollContent,
              { maxWidth, paddingBottom: isFooterInline ? spacing.sm : spacing.xxl + (footer ? 0 : insets.bottom) },
            ]}
            refreshControl={onRefresh && <AppRefreshControl onRefresh={onRefresh} />}
          >
            {children}
          </KeyboardAwareScrollView>
        </View>
      ) : (
        <View style={[styles.fixedContent, { maxWidth }]}>{children}</View>
      )}
      {footer && (
        <ScreenFooter
          isInline={isFooterInline}
          maxWidth={maxWidth}
          height={footerHeight}
          onHeightChange={setFooterHeight}
        >
          {footer}
        </ScreenFooter>
      )}
    </View>
  );
}
