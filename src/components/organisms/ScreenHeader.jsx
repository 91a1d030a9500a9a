import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '@context/ThemeContext';
import { BAR_MAX_FONT_SCALE } from '@themes/typography';

import { createStyles } from './ScreenHeader.styles';
import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Column';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Row';

/** The coloured bar of a screen. Its title is large where there is no way back. */
export function ScreenHeader({ title, subtitle, trailing, maxWidth, onBack, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: BAR_MAX_FONT_SCALE };

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={[styles.content, { maxWidth }]}>
        <Row style={styles.bar}>
          {onBack && (
            <IconButton
              icon={faArrowLeft}
              label={t('actions.back')}
              variant="header"
              style={styles.backButton}
              onPress={onBack}
            />
          )}
          <Column flex={1}>
            <AppText role="heading" variant={onBack ? 'title' : 'headline'} color="onHeader" {...lineProps}>
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="secondary" color="onHeaderVariant" {...lineProps}>
                {subtitle}
              </AppText>
            )}
          </Column>
          {trailing}
        </Row>
        {children && <View style={styles.extension}>{children}</View>}
      </View>
    </View>
  );
}
