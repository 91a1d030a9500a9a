import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmationContext } from '@context/ConfirmationContext';

import { Button } from '../atoms/Button';
import { Dialog } from '../organisms/Dialog';

export function ConfirmationProvider({ children }) {
  const { t } = useTranslation();
  const [question, setQuestion] = useState(null);

  const requestConfirmation = useCallback((texts) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setQuestion({ ...texts, resolve }));
  }, []);

  function answerQuestion(answer) {
    setQuestion(null);
    question.resolve(answer);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {question && (
        <Dialog
          title={question.title}
          message={question.message}
          listItems={question.listItems}
          onClose={() => answerQuestion(false)}
        >
          <Button
            label={question.confirmLabel}
            variant={question.isDestructive ? 'danger' : 'primary'}
            testID="confirm-button"
            onPress={() => answerQuestion(true)}
          />
          {question.alternativeLabel && (
            <Button label={question.alternativeLabel} variant="tonal" onPress={() => answerQuestion('alternative')} />
          )}
          <Button
            label={question.cancelLabel ?? t('actions.cancel')}
            variant="neutral"
            testID="cancel-button"
            onPress={() => answerQuestion(false)}
          />
        </Dialog>
      )}
    </ConfirmationContext>
  );
}
