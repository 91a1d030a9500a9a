import { useTranslation } from 'react-i18next';

import { Card } from '@components/atoms/Card';
import { AppTextInput } from '@components/molecules/AppTextInput';
import { Notice } from '@components/molecules/Notice';
import { RateInput } from '@components/molecules/RateInput';
import { Section } from '@components/molecules/Section';
import { taskTemplateSchema, UNIT_BASES } from '@domain/schemas/taskTemplateSchema';
import { useForm } from '@hooks/useForm';
import { useIsOwner } from '@hooks/useMembership';
import { useRecord } from '@hooks/useRecords';
import { useRepository } from '@hooks/useRepository';
import { createTaskTemplateRepository } from '@repositories/taskTemplateRepository';

import { DefaultListInput } from './DefaultListInput';
import { DEFAULT_LISTS } from './defaultLists';
import { useUpdateTaskTemplate } from './useUpdateTaskTemplate';
import { ActiveSwitchCard } from '../MasterData/ActiveSwitchCard';
import { FixedChoiceInput } from '../MasterData/FixedChoiceInput';
import { FormScreen } from '../shared/FormScreen';
import { OwnerOnlyScreen } from '../shared/OwnerOnlyScreen';

const EMPTY_TASK_TEMPLATE = {
  name: '',
  unitBasis: 'ha',
  pricePerUnit: null,
  defaultMachineIds: [],
  defaultConsumableIds: [],
  defaultProductionIds: [],
  notes: '',
};

/** Edits the template of `taskTemplateId`, adds a phone-added copy of `parentId`, or with neither adds a template. */
export function TaskTemplateEditScreen({ route, navigation }) {
  const { t } = useTranslation('masterData');
  const isOwner = useIsOwner();
  const taskTemplate = useRecord('taskTemplates', route.params?.taskTemplateId);
  const parent = useRecord('taskTemplates', route.params?.parentId);
  const { createTaskTemplate, extendTaskTemplate } = useRepository(createTaskTemplateRepository);
  const updateTaskTemplate = useUpdateTaskTemplate();

  /** Returns to the list, where the next task can be priced, unless a review or a failed item opened this screen. */
  function closeScreen() {
    if (navigation.getState().routes.some(({ name }) => name === 'TaskTemplateList')) {
      navigation.popTo('TaskTemplateList');
    } else {
      navigation.goBack();
    }
  }

  const form = useForm({
    initialValues: taskTemplate ?? { ...EMPTY_TASK_TEMPLATE, ...parent, name: '', active: true },
    schema: taskTemplateSchema,
    async onSubmit(values, baseRecord) {
      if (taskTemplate) {
        await updateTaskTemplate(baseRecord, values);
      } else {
        await (parent ? extendTaskTemplate(parent.id, values) : createTaskTemplate(values));
      }
      closeScreen();
    },
  });
  const { unitBasis } = form.values;
  const title = taskTemplate?.name ?? t(parent ? 'taskTemplates.extend' : 'taskTemplates.add');

  if (!isOwner && !parent) {
    return <OwnerOnlyScreen title={title} />;
  }
  return (
    <FormScreen title={title} form={form}>
      {parent && <Notice message={t('taskTemplates.extendIntro', { name: parent.name })} />}
      <Card isPadded>
        <AppTextInput label={t('inputs.name')} {...form.getInputProps('name')} />
        <FixedChoiceInput
          label={t('inputs.unitBasis')}
          options={UNIT_BASES.map((value) => ({ value, label: t(`unitBases.${value}`) }))}
          isFixed={Boolean(taskTemplate ?? parent)}
          {...form.getInputProps('unitBasis')}
        />
        <RateInput
          label={t('inputs.pricePerUnit')}
          hint={t(isOwner ? `taskTemplates.pricing.${unitBasis}` : 'taskTemplates.officePrice')}
          unit={unitBasis}
          readOnly={!isOwner}
          {...form.getInputProps('pricePerUnit')}
        />
      </Card>
      <Section isPadded title={t('sections.defaults')}>
        {DEFAULT_LISTS.map(({ attributeName, table, kind }) => (
          <DefaultListInput
            key={attributeName}
            label={t(`inputs.${attributeName}`)}
            table={table}
            kind={kind}
            {...form.getInputProps(attributeName)}
          />
        ))}
      </Section>
      <Card isPadded>
        <AppTextInput
          multiline
          label={t('inputs.notes')}
          hint={t('inputs.notesHint')}
          {...form.getInputProps('notes')}
        />
      </Card>
      {taskTemplate && <ActiveSwitchCard form={form} />}
    </FormScreen>
  );
}
