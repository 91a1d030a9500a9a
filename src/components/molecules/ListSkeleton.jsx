import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useStyles, useTheme } from '@context/ThemeContext';

import { createStyles } from './ListSkeleton.styles';
import { AppText } from '../atoms/AppText';
import { Card } from '../atoms/Card';
import { Column } from '../atoms/Column';
import { Row } from '../atoms/Row';

const TITLE_WIDTHS = ['62%', '48%', '70%', '54%'];

/** The loading state of a screen's body: the shape of a card of rows, so that the content does not jump in. */
export function ListSkeleton({ style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <Column gap="sm" style={style}>
      <Row style={styles.header}>
        <ActivityIndicator color={colors.primary} />
        <AppText variant="label" color="onSurfaceVariant">
          {t('loading')}
        </AppText>
      </Row>
      <Card aria-hidden>
        {TITLE_WIDTHS.map((width) => (
          <Row key={width} gap="md" style={styles.row}>
            <View style={styles.thumbnail} />
            <Column flex={1} gap="sm">
              <View style={[styles.title, { width }]} />
              <View style={styles.subtitle} />
            </Column>
          </Row>
        ))}
      </Card>
    </Column>
  );
}
