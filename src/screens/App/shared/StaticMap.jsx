import { Card } from '@components/atoms/Card';

import { WorkspaceMap } from './WorkspaceMap';

const DEFAULT_HEIGHT = 180;

/** A small map in a card that takes no touches. Screen readers announce `label`. */
export function StaticMap({ label, height = DEFAULT_HEIGHT, ...mapProps }) {
  return (
    <Card accessible role="img" aria-label={label} style={{ height }}>
      <WorkspaceMap isStatic {...mapProps} />
    </Card>
  );
}
