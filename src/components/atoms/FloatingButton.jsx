import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';

import { styles } from './FloatingButton.styles';
import { IconButton } from './IconButton';

/** The add button that floats over a list. */
export function FloatingButton({ label, onPress }) {
  return (
    <IconButton icon={faPlus} label={label} variant="primary" size="large" style={styles.button} onPress={onPress} />
  );
}
