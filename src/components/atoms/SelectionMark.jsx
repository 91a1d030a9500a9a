import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { View } from 'react-native';

import { useStyles } from '@context/ThemeContext';

import { Icon } from './Icon';
import { createStyles } from './SelectionMark.styles';

/** The box of a checkbox row or, with isRound, the circle of a radio row. */
export function SelectionMark({ isChecked, isRound = false }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.mark, isRound && styles.round, isChecked && styles.checked]}>
      {isChecked && <Icon icon={faCheck} color="onPrimary" size={14} />}
    </View>
  );
}
