import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faCubesStacked } from '@fortawesome/free-solid-svg-icons/faCubesStacked';
import { faDrawPolygon } from '@fortawesome/free-solid-svg-icons/faDrawPolygon';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { faWeightHanging } from '@fortawesome/free-solid-svg-icons/faWeightHanging';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@components/atoms/IconTile';
import { Pill } from '@components/atoms/Pill';
import { Row } from '@components/atoms/Row';
import { useFormatters } from '@context/FormattersContext';

const UNIT_BASIS_ICONS = { ha: faDrawPolygon, hour: faClock, piece: faCubesStacked, tonne: faWeightHanging };

/** Returns a function from a task template to the ListRow props that present it. */
export function useTaskTemplateRowProps() {
  const { t } = useTranslation();
  const { formatRate, formatUnit } = useFormatters();

  return ({ name, unitBasis, pricePerUnit, origin, active }) => ({
    title: name,
    subtitle:
      Number(pricePerUnit) > 0
        ? formatRate(pricePerUnit, unitBasis)
        : t('pickers.noPrice', { unit: formatUnit(unitBasis, 1) }),
    leading: <IconTile icon={UNIT_BASIS_ICONS[unitBasis]} tone={active ? 'primary' : 'neutral'} />,
    children: origin === 'phone' && (
      <Row>
        <Pill label={t('phoneAdded')} icon={faMobileScreen} tone="info" />
      </Row>
    ),
  });
}
