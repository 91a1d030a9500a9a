import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@components/atoms/IconButton';

export function StartButton({ name, onPress }) {
  const { t } = useTranslation('record');

  return <IconButton icon={faPlay} label={t('time.start', { name })} variant="tonal" size="large" onPress={onPress} />;
}
