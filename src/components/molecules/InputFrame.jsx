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
        <Column aria-live="polite">
          <AppText variant="caption" color={error ? 'error' : 'onSurfaceVariant'}>
            {message}
          </AppText>
        </Column>
      )}
    </Column>
  );
}
