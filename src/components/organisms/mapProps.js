import { getFieldPosition } from '@domain/geometry';

/**
 * @typedef {import('@domain/geometry').Position} Position
 * @typedef {import('@domain/geometry').Vertex} Vertex
 * @typedef {import('@domain/boundaryHandles').Handle} Handle
 *
 * @typedef {object} Draft A boundary under edit.
 * @property {Vertex[]} vertices The open exterior ring as it is drawn, which follows a drag.
 * @property {Vertex[][]} holes
 * @property {Vertex[]} handleVertices The vertices that get handles. They stay unchanged during a drag.
 * @property {number | null} selectedIndex
 * @property {boolean} isInvalid
 * @property {(handle: Handle) => void} onHandlePress
 * @property {(handle: Handle, position: Position) => void} onHandleDrag
 * @property {(handle: Handle, position: Position) => void} onHandleDrop
 *
 * @typedef {object} MapProps The props of TileFreeMap and of every platform's MapView. A map fills its parent.
 * @property {Map<string, object>} fields All fields by id. The map draws those in view.
 * @property {(field: object) => string} getFieldAppearance Returns "current" or a customer status. Memoize it.
 * @property {import('@domain/bounds').Bounds} focusBounds The camera moves there whenever the identity changes.
 * @property {{ top: number, right: number, bottom: number, left: number }} [insets] The edges under other views, in dp.
 * @property {'satellite' | 'road' | 'plan'} [mapType] A map without tiles draws the plan for every type.
 * @property {string} [selectedFieldId]
 * @property {Position | null} [position] The device's position.
 * @property {number} [radiusMeters] The radius of a ring around position.
 * @property {Position | null} [homePosition]
 * @property {Position | null} [pinPosition]
 * @property {Draft | null} [draft]
 * @property {boolean} [isStatic] Takes no touches, and loads no tiles.
 * @property {(fieldId: string) => void} [onFieldPress] Without it, a tap on a field calls onPress.
 * @property {(position: Position) => void} [onPress]
 * @property {() => void} [onUserMove] Called when the user starts to pan or zoom.
 * @property {(hasTiles: boolean) => void} [onTileSupportChange] Reports whether the satellite and road types work.
 */

const MAX_FIELD_SYMBOL_COUNT = 100;

export const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** The getFieldAppearance of a map that shows fields only for orientation. */
export function getIdleAppearance() {
  return 'idle';
}

export function getHandleSymbolKind(handle, draft) {
  return handle.kind === 'vertex' && handle.index === draft.selectedIndex ? 'selectedVertex' : handle.kind;
}

export function getDraftColors(draft, mapColors) {
  return draft.isInvalid ? mapColors.invalidDraft : mapColors.draft;
}

/** Returns the `{ key, position, kind, fieldId?, appearance? }` of every symbol other than a handle, in drawing order. */
export function listSymbols(
  visibleFields,
  { getFieldAppearance, selectedFieldId, homePosition, pinPosition, position },
) {
  const fieldSymbols = visibleFields
    .filter((field) => !field.boundary)
    .slice(0, MAX_FIELD_SYMBOL_COUNT)
    .map((field) => ({
      key: field.id,
      fieldId: field.id,
      position: getFieldPosition(field),
      kind: field.id === selectedFieldId || getFieldAppearance(field) === 'current' ? 'pin' : 'field',
      appearance: getFieldAppearance(field),
    }));
  const pointSymbols = Object.entries({ home: homePosition, position, pin: pinPosition })
    .filter(([, point]) => point)
    .map(([kind, point]) => ({ key: kind, kind, position: point }));
  return [...fieldSymbols, ...pointSymbols];
}
