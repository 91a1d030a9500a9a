import { Pill } from '@components/atoms/Pill';
import { Row } from '@components/atoms/Row';

import { styles } from './TaskTemplatePills.styles';

/** One line of a customer's activities, with those in highlightedIds first. */
export function TaskTemplatePills({ taskTemplates, highlightedIds, maxPillCount }) {
  if (taskTemplates.length === 0) {
    return null;
  }

  const isHighlighted = ({ id }) => highlightedIds.includes(id);
  const otherTemplates = taskTemplates.filter((taskTemplate) => !isHighlighted(taskTemplate));
  const visibleTemplates = [...taskTemplates.filter(isHighlighted), ...otherTemplates].slice(0, maxPillCount);
  const hiddenCount = taskTemplates.length - visibleTemplates.length;

  return (
    <Row gap="xs" style={styles.row}>
      {visibleTemplates.map((taskTemplate, index) => (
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
