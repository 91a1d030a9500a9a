import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@components/atoms/Card';
import { SwitchRow } from '@components/molecules/SwitchRow';
import { getChangedTimes, getTimes, listRelatedLines, suggestTimes } from '@domain/manualTimes';
import { manualTimesSchema } from '@domain/schemas/workEntrySchema';
import { findResource, getResourceKind, isLongerThanDay, isOpen } from '@domain/timeLines';
import { useForm } from '@hooks/useForm';
import { useLongLineQuestion } from '@hooks/useLongLineQuestion';
import { useOrderDetails } from '@hooks/useOrderDetails';
import { useRecords } from '@hooks/useRecords';
import { useRepository } from '@hooks/useRepository';
import { joinNames } from '@i18n/joinDetails';
import { createWorkEntryRepository } from '@repositories/workEntryRepository';

import { NetTimeCard } from './NetTimeCard';
import { PauseInput } from './PauseInput';
import { RemoveTimeLineButton } from './RemoveTimeLineButton';
import { SpanInputs } from './SpanInputs';
import { FormScreen } from '../../shared/FormScreen';

export function TimeLineForm({ workEntry, resourceId, timeLine }) {
  const { t } = useTranslation('record');
  const navigation = useNavigation();
  const records = useRecords();
  const { title } = useOrderDetails(workEntry.orderId);
  const { saveTimeLines } = useRepository(createWorkEntryRepository);
  const confirmLongLine = useLongLineQuestion();
  // Lines that ran together are usually wrong together, as after a forgotten timer.
  const [appliesToRelatedLines, setAppliesToRelatedLines] = useState(Boolean(timeLine));

  const editedLine = timeLine ?? { kind: getResourceKind(records, resourceId), resourceId };
  const resourceName = findResource(records, editedLine)?.name;
  const relatedLines = listRelatedLines(records, workEntry, editedLine);

  const form = useForm({
    initialValues: timeLine ? getTimes(timeLine) : suggestTimes(workEntry, resourceId),
    schema: manualTimesSchema,
    async onSubmit(times) {
      if (isLongerThanDay(times) && !(await confirmLongLine(times))) {
        return;
      }
      const attributes = timeLine ? getChangedTimes(form.initialValues, times) : times;
      const lines = appliesToRelatedLines ? [editedLine, ...relatedLines] : [editedLine];
      await saveTimeLines(
        workEntry.id,
        lines.map((line) => ({ ...line, ...attributes })),
      );
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={resourceName} subtitle={title}>
      <SpanInputs form={form} />
      {!isOpen(form.values) && <PauseInput form={form} />}
      {!isOpen(form.values) && <NetTimeCard times={form.values} />}
      {relatedLines.length > 0 && (
        <Card>
          <SwitchRow
            title={t('timeLine.applyToOthers')}
            subtitle={joinNames(relatedLines.map((line) => findResource(records, line)))}
            value={appliesToRelatedLines}
            onChange={setAppliesToRelatedLines}
          />
        </Card>
      )}
      {timeLine && <RemoveTimeLineButton workEntryId={workEntry.id} timeLine={timeLine} name={resourceName} />}
    </FormScreen>
  );
}
