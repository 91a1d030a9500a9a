import { ScrollView } from 'react-native';

import { styles } from './Dialog.styles';
import { ModalCard } from './ModalCard';
import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Column';

/** A question or a short form. Its children are its inputs and buttons. It is open while it is mounted. */
export function Dialog({ title, message, onClose, children }) {
  return (
    <ModalCard label={title} onClose={onClose}>
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Column gap="sm">
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {Boolean(message) && <AppText color="onSurfaceVariant">{message}</AppText>}
        </Column>
        <Column gap="sm">{children}</Column>
      </ScrollView>
    </ModalCard>
  );
}
