import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { ListRow } from '@components/molecules/ListRow';
import { CardList } from '@components/organisms/CardList';
import { Screen } from '@components/organisms/Screen';
import { useFormatters } from '@context/FormattersContext';
import { sortByName } from '@domain/collections';
import { useIsOwner } from '@hooks/useMembership';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useTable } from '@hooks/useRecords';
import { useSyncNow } from '@hooks/useSyncStatus';
import { sizes } from '@themes/layout';

import { AdoptStandardTasksButton } from '../shared/AdoptStandardTasksButton';
import { NoTaskTemplatesState } from '../shared/NoTaskTemplatesState';
import { useTaskTemplateRowProps } from '../shared/useTaskTemplateRowProps';

export function TaskTemplateListScreen() {
  const { t } = useTranslation('masterData');
  const { locale } = useFormatters();
  const isOwner = useIsOwner();
  const openScreen = useOpenScreen();
  const syncNow = useSyncNow();
  const getRowProps = useTaskTemplateRowProps();
  const taskTemplates = sortByName(useTable('taskTemplates').values(), locale);
  const sections = [
    { title: t('sections.active'), items: taskTemplates.filter(({ active }) => active) },
    { title: t('sections.inactive'), items: taskTemplates.filter(({ active }) => !active) },
  ];
  const addButton = (
    <Button
      label={t('taskTemplates.add')}
      icon={faPlus}
      variant={taskTemplates.length > 0 ? 'primary' : 'tonal'}
      onPress={() => openScreen('TaskTemplateEdit')}
    />
  );

  return (
    <Screen
      title={t('taskTemplates.title')}
      maxWidth={sizes.formWidth}
      isScrollable={false}
      footer={isOwner && addButton}
    >
      <CardList
        sections={sections}
        renderItem={(taskTemplate) => (
          <ListRow
            {...getRowProps(taskTemplate)}
            onPress={() => openScreen('TaskTemplateDetail', { taskTemplateId: taskTemplate.id })}
          />
        )}
        footer={<AdoptStandardTasksButton variant="tonal" />}
        emptyState={<NoTaskTemplatesState />}
        onRefresh={syncNow}
      />
    </Screen>
  );
}
