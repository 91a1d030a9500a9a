import { Pressable } from 'react-native';

import { styles } from './Touchable.styles';

/** A Pressable with the app's pressed and disabled look. onPress is called without the event. */
export function Touchable({ onPress, isDisabled = false, role = 'button', style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={() => {
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}
