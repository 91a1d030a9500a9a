import { faCircle } from '@fortawesome/free-solid-svg-icons/faCircle';

import { spacing } from '@themes/layout';

import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Row';

/** @param {{ items: { label: string, color: string }[] }} props */
export function ChartLegend({ items }) {
  return (
    <Row isWrapping gap="md" style={{ rowGap: spacing.xs }}>
      {items.map(({ label, color }) => (
        <Row key={color} gap="xs">
          <Icon icon={faCircle} color={color} size={9} />
          <AppText variant="caption">{label}</AppText>
        </Row>
      ))}
    </Row>
  );
}
