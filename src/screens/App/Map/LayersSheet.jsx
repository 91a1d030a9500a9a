import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { Row } from '@components/atoms/Row';
import { Notice } from '@components/molecules/Notice';
import { Section } from '@components/molecules/Section';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { Sheet } from '@components/organisms/Sheet';
import { useStyles, useTheme } from '@context/ThemeContext';
import { useWorkspace } from '@context/WorkspaceContext';
import { useAction } from '@hooks/useAction';
import { useSettings } from '@hooks/useSettings';

import { createStyles } from './MapScreen.styles';

const MAP_TYPES = ['satellite', 'road', 'plan'];

/** The choice of map type, and the full legend. */
export function LayersSheet({ hasTiles, mapColors, onClose }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const { isLargeText } = useTheme();
  const { isSampleMode } = useWorkspace();
  const { mapType, updateSettings } = useSettings();
  const runAction = useAction();

  return (
    <Sheet title={t('layers.title')} action={{ label: t('actions.done'), onPress: onClose }} onClose={onClose}>
      {hasTiles ? (
        <SegmentedControl
          label={t('layers.title')}
          options={MAP_TYPES.map((value) => ({ value, label: t(`layers.${value}`) }))}
          value={mapType}
          onChange={(value) => runAction(() => updateSettings({ mapType: value }))}
        />
      ) : (
        <Notice tone="neutral" message={t(isSampleMode ? 'layers.sample' : 'layers.noTiles')} />
      )}
      <Section isPadded title={t('legend.title')}>
        <Row isWrapping gap="md">
          {Object.entries(mapColors.fields)
            .reverse()
            .map(([appearance, { fill, stroke }]) => (
              <Row key={appearance} style={!isLargeText && styles.legendItem}>
                <View style={[styles.swatch, { backgroundColor: fill, borderColor: stroke }]} />
                <AppText variant="label">{t(`legend.${appearance}`)}</AppText>
              </Row>
            ))}
        </Row>
        <AppText variant="caption">{t('legend.hint')}</AppText>
      </Section>
    </Sheet>
  );
}
