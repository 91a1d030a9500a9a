import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Column';

/** The label above an input, and its error or hint below. */
export function InputFrame({ label, hint, error, flex, children }) {
  const message = error || hint;

  return (
    <Column gap="xs" flex={flex}>
      <AppText variant="label" color="onSurfaceVariant">
        {label}
      </AppText>
      {children}
      {Boolean(message) && (
        <AppText variant="caption" color={error ? 'error' : 'onSurfaceVariant'} aria-live="polite">
          {message}
        </AppText>
      )}
    </Column>
  );
}
