import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';
import { Button } from '../atoms/Button';
import { Column } from '../atoms/Column';
import { Row } from '../atoms/Row';

/** The frame around a platform's date or time control, where the platform has no dialog of its own. */
export function DateTimeDialog({ title, message, isValid = true, onConfirm, onDismiss, children }) {
  const { t } = useTranslation();

  return (
    <Dialog title={title} message={message} onClose={onDismiss}>
      <Column gap="xl">
        {children}
        <Row isWrapping>
          <Button
            label={t('actions.cancel')}
            testID="date-time-cancel"
            variant="neutral"
            flex={1}
            onPress={onDismiss}
          />
          <Button
            label={t('actions.done')}
            testID="date-time-confirm"
            flex={1}
            isDisabled={!isValid}
            onPress={onConfirm}
          />
        </Row>
      </Column>
    </Dialog>
  );
}
