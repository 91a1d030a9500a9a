import { PickerSheet } from '@components/organisms/PickerSheet';
import { useFormatters } from '@context/FormattersContext';
import { sortByName } from '@domain/collections';
import { useTable } from '@hooks/useRecords';

import { NoTaskTemplatesState } from './NoTaskTemplatesState';
import { useTaskTemplateRowProps } from './useTaskTemplateRowProps';

/** A PickerSheet of the active task templates. */
export function TaskTemplatePicker(pickerProps) {
  const { locale } = useFormatters();
  const taskTemplates = useTable('taskTemplates');
  const getRowProps = useTaskTemplateRowProps();
  const options = sortByName(taskTemplates.values(), locale)
    .filter((taskTemplate) => taskTemplate.active)
    .map((taskTemplate) => ({ id: taskTemplate.id, ...getRowProps(taskTemplate) }));

  return <PickerSheet options={options} emptyState={<NoTaskTemplatesState />} {...pickerProps} />;
}
