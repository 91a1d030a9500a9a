import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { View } from 'react-native';

import { styles } from './MapSymbol.styles';

function getDiscStyle(kind, mapColors, appearance) {
  const { symbolBorder, handle, fields } = mapColors;
  const discs = {
    position: { size: 22, backgroundColor: mapColors.position },
    home: { size: 34, backgroundColor: mapColors.home },
    pin: { size: 36, backgroundColor: mapColors.pin },
    field: { size: 22, backgroundColor: fields[appearance]?.stroke, borderRadius: 5, borderWidth: 2 },
    vertex: { size: 22, backgroundColor: symbolBorder, borderColor: handle },
    selectedVertex: { size: 30, backgroundColor: handle },
    midpoint: { size: 13, backgroundColor: handle, borderWidth: 2 },
  };
  const { size, ...discStyle } = discs[kind];
  return { width: size, height: size, borderColor: symbolBorder, ...discStyle };
}

/**
 * The mark of a point on either map, centered in a box of the size of a touch target. `appearance` colours kind "field".
 *
 * @param {{ kind: 'position' | 'home' | 'pin' | 'field' | 'vertex' | 'selectedVertex' | 'midpoint' }} props
 */
export function MapSymbol({ kind, appearance, mapColors, onLayout }) {
  return (
    <View
      collapsable={false}
      style={[styles.box, kind === 'position' && { backgroundColor: mapColors.positionHalo }]}
      onLayout={onLayout}
    >
      <View style={[styles.disc, getDiscStyle(kind, mapColors, appearance)]}>
        {kind === 'home' && <FontAwesomeIcon icon={faHouse} color={mapColors.symbolBorder} size={14} />}
        {kind === 'pin' && <FontAwesomeIcon icon={faLocationDot} color={mapColors.onPin} size={16} />}
      </View>
    </View>
  );
}
