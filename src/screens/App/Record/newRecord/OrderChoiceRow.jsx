import { ChoiceRow } from '@components/molecules/ChoiceRow';
import { useFormatters } from '@context/FormattersContext';

import { useOrderRowProps } from '../useOrderRowProps';

export function OrderChoiceRow({ order, isChecked, onPress }) {
  const { formatDate } = useFormatters();
  const rowProps = useOrderRowProps(order, order.plannedDate && formatDate(order.plannedDate));

  return <ChoiceRow {...rowProps} isChecked={isChecked} isSelected={isChecked} onPress={onPress} />;
}
