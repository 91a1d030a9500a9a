import { AppText } from '@components/atoms/AppText';
import { ListRow } from '@components/molecules/ListRow';

export function ReadOnlyFigureRow({ title, figure }) {
  return <ListRow title={title} value={<AppText variant="figure">{figure}</AppText>} />;
}
