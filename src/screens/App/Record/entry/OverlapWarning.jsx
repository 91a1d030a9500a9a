import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { useOrderDetails } from '@hooks/useOrderDetails';
import { spacing } from '@themes/layout';

export function OverlapWarning({ overlap: { workEntry, otherWorkEntry, minutes } }) {
  const { t } = useTranslation('record');
  const { title } = useOrderDetails(otherWorkEntry.orderId);

  return (
    <Row style={{ marginTop: spacing.xs }}>
      <Icon icon={faTriangleExclamation} color="warning" size={15} />
      <AppText variant="secondary" color="warning" numberOfLines={3}>
        {t(otherWorkEntry.id === workEntry.id ? 'time.overlapHere' : 'time.overlapElsewhere', { minutes, work: title })}
      </AppText>
    </Row>
  );
}
