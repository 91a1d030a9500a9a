import { spacing } from '@themes/layout';

import { AppText } from '../atoms/AppText';

/** A line of explanation in a card that has no rows. */
export function EmptyRow({ message }) {
  return (
    <AppText variant="secondary" style={{ padding: spacing.lg }}>
      {message}
    </AppText>
  );
}
