import { Polygon, Polyline } from 'react-native-maps';

import { getDraftColors, getHandleSymbolKind } from '@components/organisms/mapProps';
import { MIN_VERTEX_COUNT } from '@domain/boundaries';
import { listHandles } from '@domain/boundaryHandles';
import { mapStrokeWidths } from '@themes/mapColors';

import { convertVerticesToCoordinates, getEventPosition } from './coordinates';
import { SymbolMarker } from './SymbolMarker';

const DRAFT_Z_INDEX = 2;

export function DraftOverlay({ draft, viewport, mapColors }) {
  const { fill, stroke } = getDraftColors(draft, mapColors);
  const lineProps = {
    coordinates: convertVerticesToCoordinates(draft.vertices),
    strokeColor: stroke,
    strokeWidth: mapStrokeWidths.draft,
    tappable: false,
    zIndex: DRAFT_Z_INDEX,
  };

  return (
    <>
      {draft.vertices.length === MIN_VERTEX_COUNT - 1 && <Polyline testID="draft-polyline" {...lineProps} />}
      {draft.vertices.length >= MIN_VERTEX_COUNT && (
        <Polygon
          key={draft.holes.length}
          testID="draft-polygon"
          holes={draft.holes.map(convertVerticesToCoordinates)}
          fillColor={fill}
          {...lineProps}
        />
      )}
      {listHandles(draft.handleVertices, viewport).map((handle) => (
        <SymbolMarker
          key={`${handle.kind}-${handle.index}`}
          testID={`${handle.kind}-${handle.index}`}
          draggable
          position={handle.position}
          kind={getHandleSymbolKind(handle, draft)}
          mapColors={mapColors}
          zIndex={DRAFT_Z_INDEX}
          onPress={() => draft.onHandlePress(handle)}
          onDrag={(event) => draft.onHandleDrag(handle, getEventPosition(event))}
          onDragEnd={(event) => draft.onHandleDrop(handle, getEventPosition(event))}
        />
      ))}
    </>
  );
}
