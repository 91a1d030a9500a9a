import { Pill } from '@components/atoms/Pill';
import { Row } from '@components/atoms/Row';
import { useFormatters } from '@context/FormattersContext';
import { findByIds, sortByName } from '@domain/collections';
import { collectTaskTemplateIds } from '@domain/customerTaskTemplates';

import { styles } from './TaskTemplatePills.styles';

const MAX_PILL_COUNT = 2;

/** One line of a customer's activities, with those in highlightedIds first. */
export function TaskTemplatePills({ records, customerId, highlightedIds }) {
  const { locale } = useFormatters();
  const isHighlighted = ({ id }) => highlightedIds.includes(id);
  const taskTemplates = findByIds(records.taskTemplates, [...collectTaskTemplateIds(records, customerId)]);
  const sortedTemplates = [
    ...sortByName(taskTemplates.filter(isHighlighted), locale),
    ...sortByName(
      taskTemplates.filter((taskTemplate) => !isHighlighted(taskTemplate)),
      locale,
    ),
  ];
  const hiddenCount = taskTemplates.length - MAX_PILL_COUNT;
  if (taskTemplates.length === 0) {
    return null;
  }

  return (
    <Row gap="xs" style={styles.row}>
      {sortedTemplates.slice(0, MAX_PILL_COUNT).map((taskTemplate, index) => (
        // An index key lets FlashList reuse the pill when it recycles the row.
        <Pill
          key={index}
          label={taskTemplate.name}
          tone={isHighlighted(taskTemplate) ? 'primary' : 'neutral'}
          style={styles.pill}
        />
      ))}
      {hiddenCount > 0 && <Pill label={`+${hiddenCount}`} />}
    </Row>
  );
}
