import { ScrollView } from 'react-native';

import { styles } from './Dialog.styles';
import { ModalCard } from './ModalCard';
import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Column';
import { Row } from '../atoms/Row';

/** A question or a short form. Its children are its inputs and buttons. It is open while it is mounted. */
export function Dialog({ title, message, listItems = [], onClose, children }) {
  return (
    <ModalCard label={title} onClose={onClose}>
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Column gap="sm">
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {Boolean(message) && <AppText color="onSurfaceVariant">{message}</AppText>}
          {listItems.map((listItem) => (
            <Row key={listItem} align="flex-start">
              <AppText aria-hidden color="onSurfaceVariant" style={styles.bullet}>
                •
              </AppText>
              <AppText color="onSurfaceVariant">{listItem}</AppText>
            </Row>
          ))}
        </Column>
        <Column gap="sm">{children}</Column>
      </ScrollView>
    </ModalCard>
  );
}
