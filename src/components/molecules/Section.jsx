import { View } from 'react-native';

import { SectionHeader } from './SectionHeader';
import { Card } from '../atoms/Card';

/** A titled card. */
export function Section({ title, action, isPadded, children, ...viewProps }) {
  return (
    <View {...viewProps}>
      <SectionHeader title={title} action={action} />
      <Card isPadded={isPadded}>{children}</Card>
    </View>
  );
}
