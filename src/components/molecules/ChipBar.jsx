import { ScrollView } from 'react-native';

import { useTheme } from '@context/ThemeContext';

import { styles } from './ChipBar.styles';
import { Row } from '../atoms/Row';

/** The chips above a list. They scroll sideways on a phone, and wrap in the wide layout, where a mouse cannot. */
export function ChipBar({ children }) {
  const { isWideLayout } = useTheme();
  if (isWideLayout) {
    return (
      <Row isWrapping style={styles.content}>
        {children}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}
