import { View } from 'react-native';

import { AppText } from './AppText';
import { styles } from './Badge.styles';

const MAX_COUNT = 99;

export function Badge({ count, style }) {
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="pill" color="onAccent" align="center" allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}
