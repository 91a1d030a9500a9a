import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppTextInput } from './AppTextInput';
import { IconButton } from '../atoms/IconButton';

export function SecretInput(inputProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <AppTextInput
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? faEyeSlash : faEye}
          label={t(isVisible ? 'actions.hideText' : 'actions.showText')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...inputProps}
    />
  );
}
