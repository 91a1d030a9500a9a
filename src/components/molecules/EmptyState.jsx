import { styles } from './EmptyState.styles';
import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Column';
import { FieldsIllustration } from '../atoms/FieldsIllustration';

/** Says why there is nothing to show. Its children are the buttons that lead on. */
export function EmptyState({ icon, title, message, children }) {
  return (
    <Column gap="xxl" align="center" justify="center" style={styles.container}>
      <FieldsIllustration icon={icon} />
      <Column gap="sm" style={styles.content}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="onSurfaceVariant" align="center">
            {message}
          </AppText>
        )}
      </Column>
      <Column gap="md" style={styles.content}>
        {children}
      </Column>
    </Column>
  );
}
