import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { faRotate } from '@fortawesome/free-solid-svg-icons/faRotate';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Button } from '@components/atoms/Button';
import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { useTheme } from '@context/ThemeContext';
import { BAR_MAX_FONT_SCALE } from '@themes/typography';

import { useSubmitWorkEntry } from './useSubmitWorkEntry';

const SAVE_STATE_ICONS = {
  saved: faCheck,
  saving: faRotate,
  failed: faCircleExclamation,
  invalid: faCircleExclamation,
};

/** Says whether the entry is saved, beside Submit for a draft or Done for a submitted entry. */
export function SubmitFooter({ workEntry, form }) {
  const { t } = useTranslation('record');
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const submitWorkEntry = useSubmitWorkEntry(workEntry);
  const [isFinishing, setIsFinishing] = useState(false);
  const isDraft = workEntry.status === 'draft';
  const color = form.hasUnsavedInput ? 'error' : 'onSurfaceVariant';

  async function finishEditing() {
    setIsFinishing(true);
    if ((await form.saveEditedInputs()) && (!isDraft || (await submitWorkEntry()))) {
      navigation.goBack();
    }
    setIsFinishing(false);
  }

  return (
    <Row>
      <Row flex={1}>
        <Icon icon={SAVE_STATE_ICONS[form.saveState]} color={color} size={14} />
        <AppText variant="secondary" color={color} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {t(isDraft && form.saveState === 'saved' ? 'saveStates.draft' : `saveStates.${form.saveState}`)}
        </AppText>
      </Row>
      <Button
        flex={isLargeText ? undefined : 1}
        label={t(isDraft ? 'entry.submit' : 'actions.done')}
        icon={isDraft ? faPaperPlane : undefined}
        isDisabled={isFinishing}
        onPress={finishEditing}
      />
    </Row>
  );
}
