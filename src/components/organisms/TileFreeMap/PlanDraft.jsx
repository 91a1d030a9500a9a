import { Path } from 'react-native-svg';

import { mapStrokeWidths } from '@themes/mapColors';

import { formatRings, projectVertices } from './planGeometry';
import { getDraftColors } from '../mapProps';

export function PlanDraft({ draft, camera, mapColors }) {
  if (draft.vertices.length < 2) {
    return null;
  }
  const rings = [draft.vertices, ...draft.holes].map((vertices) => projectVertices(camera, vertices));

  return (
    <Path
      d={formatRings(rings)}
      fillRule="evenodd"
      strokeLinejoin="round"
      strokeWidth={mapStrokeWidths.draft}
      {...getDraftColors(draft, mapColors)}
    />
  );
}
