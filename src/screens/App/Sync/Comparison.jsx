import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Column } from '@components/atoms/Column';
import { IconTile } from '@components/atoms/IconTile';
import { Row } from '@components/atoms/Row';
import { useFormatters } from '@context/FormattersContext';

import { ComparisonRow } from './ComparisonRow';

const SIDE_ICON_SIZE = 40;

/** Both versions side by side. With onSelect(key, side), the user chooses a side in each row. */
export function Comparison({ conflict, sidesByKey = {}, onSelect }) {
  const { syncItem, theirRecord, differences } = conflict;
  const { t } = useTranslation('sync');
  const { formatDateTime } = useFormatters();
  const headings = [
    { side: 'mine', icon: faMobileScreen, tone: 'primary', changedAt: syncItem.changedAt },
    { side: 'theirs', icon: faBuilding, tone: 'info', changedAt: theirRecord.updatedAt },
  ];

  return (
    <>
      <Row align="flex-start">
        {headings.map(({ side, icon, tone, changedAt }) => (
          <Row key={side} flex={1}>
            <IconTile icon={icon} tone={tone} size={SIDE_ICON_SIZE} />
            <Column flex={1}>
              <AppText variant="rowTitle">{t(`sides.${side}`)}</AppText>
              <AppText variant="caption">{formatDateTime(changedAt)}</AppText>
            </Column>
          </Row>
        ))}
      </Row>
      {differences.map((difference) => (
        <ComparisonRow
          key={difference.key}
          table={syncItem.table}
          difference={difference}
          selectedSide={sidesByKey[difference.key]}
          onSelect={onSelect && ((side) => onSelect(difference.key, side))}
        />
      ))}
    </>
  );
}
