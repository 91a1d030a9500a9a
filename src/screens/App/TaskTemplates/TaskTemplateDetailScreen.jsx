import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { EmptyRow } from '@components/molecules/EmptyRow';
import { ListRow } from '@components/molecules/ListRow';
import { Section } from '@components/molecules/Section';
import { Screen } from '@components/organisms/Screen';
import { findByIds } from '@domain/collections';
import { useIsOwner } from '@hooks/useMembership';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useRecords } from '@hooks/useRecords';
import { sizes } from '@themes/layout';

import { DEFAULT_LISTS } from './defaultLists';
import { MasterDataRow } from '../MasterData/MasterDataRow';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { useTaskTemplateRowProps } from '../shared/useTaskTemplateRowProps';

export function TaskTemplateDetailScreen({ route }) {
  const { taskTemplateId } = route.params;
  const { t } = useTranslation('masterData');
  const records = useRecords();
  const isOwner = useIsOwner();
  const openScreen = useOpenScreen();
  const getRowProps = useTaskTemplateRowProps();
  const taskTemplate = records.taskTemplates.get(taskTemplateId);

  if (!taskTemplate) {
    return <MissingRecordScreen title={t('taskTemplates.one')} />;
  }
  const parent = records.taskTemplates.get(taskTemplate.parentId);
  const editButton = (
    <Button label={t('actions.edit')} icon={faPen} onPress={() => openScreen('TaskTemplateEdit', { taskTemplateId })} />
  );
  const extendButton = (
    <Button
      label={t('taskTemplates.extend')}
      icon={faCopy}
      variant={isOwner ? 'tonal' : 'primary'}
      onPress={() => openScreen('TaskTemplateEdit', { parentId: taskTemplateId })}
    />
  );

  return (
    <Screen title={t('taskTemplates.one')} maxWidth={sizes.formWidth} footer={isOwner ? editButton : extendButton}>
      <Card>
        <ListRow {...getRowProps(taskTemplate)} />
        {parent && <EmptyRow message={t('taskTemplates.copyOf', { name: parent.name })} />}
        {!taskTemplate.active && <EmptyRow message={t('taskTemplates.inactive')} />}
        <EmptyRow message={t(`taskTemplates.pricing.${taskTemplate.unitBasis}`)} />
      </Card>
      {DEFAULT_LISTS.filter(({ attributeName }) => taskTemplate[attributeName].length > 0).map(
        ({ attributeName, table }) => (
          <Section key={attributeName} title={t(`inputs.${attributeName}`)}>
            {findByIds(records[table], taskTemplate[attributeName]).map((record) => (
              <MasterDataRow key={record.id} table={table} record={record} />
            ))}
          </Section>
        ),
      )}
      {Boolean(taskTemplate.notes) && (
        <Section isPadded title={t('inputs.notes')}>
          <AppText>{taskTemplate.notes}</AppText>
        </Section>
      )}
      {isOwner && extendButton}
    </Screen>
  );
}
