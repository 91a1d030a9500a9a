import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faMessage } from '@fortawesome/free-solid-svg-icons/faMessage';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { IconButton } from '@components/atoms/IconButton';
import { Row } from '@components/atoms/Row';
import { usePlatform } from '@context/PlatformContext';
import { AppError } from '@domain/AppError';
import { buildContactUrls } from '@domain/contactLinks';
import { useAction } from '@hooks/useAction';

import { styles } from './ContactButtons.styles';

const CHANNEL_ICONS = { call: faPhone, message: faMessage, email: faEnvelope };
const COMPACT_BUTTON_COUNT = 2;

/** A button for each way to reach customer. isCompact shows the first two as round icons. */
export function ContactButtons({ customer, isCompact = false }) {
  const { t } = useTranslation('customers');
  const { openUrl } = usePlatform();
  const runAction = useAction();
  const urls = buildContactUrls(customer);
  const channels = Object.keys(CHANNEL_ICONS).filter((channel) => urls[channel]);

  async function openChannel(channel) {
    try {
      await openUrl(urls[channel]);
    } catch (error) {
      throw new AppError(`customers:contact.${channel}Failed`, `openUrl failed for channel=${channel}: ${error}`);
    }
  }

  function getButtonProps(channel) {
    return {
      icon: CHANNEL_ICONS[channel],
      label: t(`contact.${channel}`),
      variant: 'tonal',
      onPress: () => runAction(() => openChannel(channel)),
    };
  }

  if (channels.length === 0) {
    return null;
  }
  if (isCompact) {
    return (
      <Row>
        {channels.slice(0, COMPACT_BUTTON_COUNT).map((channel) => (
          <IconButton key={channel} isRound {...getButtonProps(channel)} />
        ))}
      </Row>
    );
  }
  return (
    <Row isWrapping>
      {channels.map((channel) => (
        <Button key={channel} size="medium" style={styles.button} {...getButtonProps(channel)} />
      ))}
    </Row>
  );
}
