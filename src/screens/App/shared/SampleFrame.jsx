import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@components/atoms/AppText';
import { Column } from '@components/atoms/Column';
import { Row } from '@components/atoms/Row';
import { Touchable } from '@components/atoms/Touchable';
import { useStyles, useTheme } from '@context/ThemeContext';
import { useLeaveSample } from '@hooks/useLeaveSample';
import { BAR_MAX_FONT_SCALE } from '@themes/typography';

import { createStyles } from './SampleFrame.styles';

/** Puts the sample banner above children. The banner covers the status bar, so children have no top inset. */
export function SampleFrame({ children }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const childInsets = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  const leaveSample = useLeaveSample();

  return (
    <Column flex={1}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Row justify="space-between" style={[styles.banner, { paddingTop: insets.top }]}>
        <AppText variant="caption" color="warning" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {t('sample.banner')}
        </AppText>
        <Touchable style={styles.button} onPress={leaveSample}>
          <AppText variant="label" color="warning" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {t('sample.leave')}
          </AppText>
        </Touchable>
      </Row>
      <SafeAreaInsetsContext value={childInsets}>{children}</SafeAreaInsetsContext>
    </Column>
  );
}
