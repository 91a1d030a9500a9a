import { AppText } from '@components/atoms/AppText';
import { Column } from '@components/atoms/Column';
import { FieldThumbnail } from '@components/atoms/FieldThumbnail';

import { useDifferenceTexts } from './useDifferenceTexts';
import { Photo } from '../Photos/Photo';

const BOUNDARY_SIZE = 104;

/** One side of a difference. Boundaries and photos are shown as pictures. */
export function DifferenceValue({ table, difference, side }) {
  const { formatValue } = useDifferenceTexts(table);
  const value = difference[side];

  if (difference.listName === 'photoIds' && value) {
    return <Photo photoId={value} />;
  }
  return (
    <Column gap="sm">
      {difference.unitName === 'boundary' && (
        <FieldThumbnail boundary={value.boundary} tone={side === 'mine' ? 'primary' : 'info'} size={BOUNDARY_SIZE} />
      )}
      <AppText>{formatValue(difference, side)}</AppText>
    </Column>
  );
}
