import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Column } from '@components/atoms/Column';
import { IconTile } from '@components/atoms/IconTile';
import { Row } from '@components/atoms/Row';
import { useHardwareBack } from '@components/organisms/useHardwareBack';

import { styles } from './StepScreen.styles';
import { ConnectionNotice } from '../../App/shared/ConnectionNotice';
import { FormScreen } from '../../App/shared/FormScreen';

/** One form of a flow. Its steps share one route, so that no code becomes a route param; onBack goes back a step. */
export function StepScreen({ stepNumber, stepCount, icon, heading, message, onBack, children, ...formScreenProps }) {
  const { t } = useTranslation('auth');
  useHardwareBack(() => onBack(), Boolean(onBack));

  return (
    <FormScreen
      subtitle={t('step', { stepNumber, stepCount })}
      submitLabel={t('continue')}
      hasDiscardGuard={false}
      onBack={onBack}
      {...formScreenProps}
    >
      <ConnectionNotice />
      <Column gap="md" style={styles.introduction}>
        <Row gap="md">
          <IconTile icon={icon} />
          <AppText role="heading" variant="title" style={styles.heading}>
            {heading}
          </AppText>
        </Row>
        <AppText color="onSurfaceVariant">{message}</AppText>
      </Column>
      {children}
    </FormScreen>
  );
}
