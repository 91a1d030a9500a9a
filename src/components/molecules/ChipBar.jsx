import { Children, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useTheme } from '@context/ThemeContext';

import { styles } from './ChipBar.styles';
import { Row } from '../atoms/Row';

function ScrollingChipBar({ selectedKey, children }) {
  const scrollViewRef = useRef(null);
  const [barWidth, setBarWidth] = useState(0);
  const [centersByKey, setCentersByKey] = useState({});
  const selectedCenter = centersByKey[selectedKey];

  useEffect(() => {
    if (selectedCenter !== undefined && barWidth > 0) {
      scrollViewRef.current.scrollTo({ x: Math.max(selectedCenter - barWidth / 2, 0) });
    }
  }, [selectedCenter, barWidth]);

  function renderChip(chip) {
    const saveCenter = ({ nativeEvent: { layout } }) =>
      setCentersByKey((centers) => ({ ...centers, [chip.key]: layout.x + layout.width / 2 }));
    return chip && <View onLayout={chip.key === null ? undefined : saveCenter}>{chip}</View>;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
      onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)}
    >
      {selectedKey === undefined ? children : Children.map(children, renderChip)}
    </ScrollView>
  );
}

/**
 * The chips above a list. They wrap in the wide layout, where a mouse cannot scroll sideways. On a phone they scroll,
 * and the chip whose key is selectedKey moves to the centre.
 */
export function ChipBar({ selectedKey, children }) {
  const { isWideLayout } = useTheme();
  if (isWideLayout) {
    return (
      <Row isWrapping style={styles.content}>
        {children}
      </Row>
    );
  }
  return <ScrollingChipBar selectedKey={selectedKey}>{children}</ScrollingChipBar>;
}
