import { useWindowDimensions } from 'react-native';

import { ListRow } from './ListRow';
import { Row } from '../atoms/Row';

/** Below this width, at the user's text size, a pill beside the title would leave it only a few letters. */
const TRAILING_PILL_MIN_WIDTH = 350;

/** A ListRow with a status pill: beside its texts or, in a narrow window, below them. */
export function StatusRow({ pill, children, ...rowProps }) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < TRAILING_PILL_MIN_WIDTH;

  return (
    <ListRow trailing={!isNarrow && pill} {...rowProps}>
      {children}
      {isNarrow && <Row>{pill}</Row>}
    </ListRow>
  );
}
