import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Column } from '@components/atoms/Column';
import { useFormatters } from '@context/FormattersContext';
import { BAR_MAX_FONT_SCALE } from '@themes/typography';

/** The live area in the header. areaHa is null while the boundary is incomplete or invalid. */
export function AreaReadout({ areaHa, vertexCount }) {
  const { t } = useTranslation('map');
  const { formatArea } = useFormatters();

  return (
    <Column aria-live="polite" align="flex-end">
      <AppText variant="figure" color="onHeader" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {areaHa === null ? `– ${t('units.ha')}` : formatArea(areaHa)}
      </AppText>
      <AppText variant="caption" color="onHeaderVariant" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {t('field.cornerCount', { count: vertexCount })}
      </AppText>
    </Column>
  );
}
