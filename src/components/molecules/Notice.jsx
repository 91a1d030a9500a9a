import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';

import { useTheme } from '@context/ThemeContext';
import { TONES } from '@themes/colors';

import { styles } from './Notice.styles';
import { AppText } from '../atoms/AppText';
import { Button } from '../atoms/Button';
import { Column } from '../atoms/Column';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Row';

const TONE_ICONS = {
  primary: faCircleCheck,
  warning: faTriangleExclamation,
  info: faCircleInfo,
  error: faCircleExclamation,
  neutral: faCircleInfo,
};

/** An inline warning, error or explanation, with an optional way forward: `action` is `{ label, onPress }`. */
export function Notice({ title, message, tone = 'info', icon = TONE_ICONS[tone], action }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <Row gap="md" align="flex-start" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={19} />
      <Column flex={1} gap="xs" aria-live="polite">
        {Boolean(title) && (
          <AppText variant="label" color={foreground}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText variant="secondary" color={foreground}>
            {message}
          </AppText>
        )}
        {action && <Button variant="surface" size="medium" style={styles.action} {...action} />}
      </Column>
    </Row>
  );
}
