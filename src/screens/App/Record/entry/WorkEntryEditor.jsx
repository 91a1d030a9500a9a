import { useTranslation } from 'react-i18next';

import { Notice } from '@components/molecules/Notice';
import { useFormatters } from '@context/FormattersContext';
import { hasHiddenData, isSectionVisible } from '@domain/detailLevels';
import { canEditWorkEntry } from '@domain/permissions';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { useMembership } from '@hooks/useMembership';
import { useOrderDetails } from '@hooks/useOrderDetails';
import { useCompany } from '@hooks/useRecords';
import { joinDetails } from '@i18n/joinDetails';
import { sizes } from '@themes/layout';

import { AreaSection } from './AreaSection';
import { DeleteDraftButton } from './DeleteDraftButton';
import { DetailsSection } from './DetailsSection';
import { PriceSection } from './PriceSection';
import { QuantitySection } from './QuantitySection';
import { StateNotice } from './StateNotice';
import { SubmitFooter } from './SubmitFooter';
import { TimeSection } from './TimeSection';
import { useWorkEntryForm } from './useWorkEntryForm';
import { ZeroUnitsNotice } from './ZeroUnitsNotice';
import { PhotoSection } from '../../shared/PhotoSection';
import { TabScreen } from '../../shared/TabScreen';

export function WorkEntryEditor({ workEntry }) {
  const { t } = useTranslation('record');
  const { formatRelativeDate } = useFormatters();
  const { detailLevel } = useCompany();
  const { order, customer, taskTemplate } = useOrderDetails(workEntry.orderId);
  const isEditable = canEditWorkEntry(useMembership(), workEntry);
  const form = useWorkEntryForm(workEntry);
  useDiscardGuard(isEditable && form.hasUnsavedInput);

  const isEditableDraft = isEditable && workEntry.status === 'draft';
  const instructions = [order?.notes, taskTemplate?.notes].filter(Boolean).join('\n');
  const sectionProps = { workEntry, isEditable };
  return (
    <TabScreen
      title={taskTemplate?.name ?? t('entry.title')}
      subtitle={joinDetails([customer?.name, formatRelativeDate(workEntry.date)])}
      maxWidth={sizes.formWidth}
      footer={isEditable && <SubmitFooter workEntry={workEntry} form={form} />}
    >
      <StateNotice {...sectionProps} />
      {isEditableDraft && instructions !== '' && <Notice tone="neutral" message={instructions} />}
      <AreaSection {...sectionProps} form={form} customerId={customer?.id} />
      <TimeSection {...sectionProps} />
      {isEditableDraft && taskTemplate && <ZeroUnitsNotice workEntry={workEntry} taskTemplate={taskTemplate} />}
      {isSectionVisible(detailLevel, 'production') && (
        <QuantitySection {...sectionProps} form={form} kind="production" />
      )}
      {isSectionVisible(detailLevel, 'consumables') && (
        <QuantitySection {...sectionProps} form={form} kind="consumable" />
      )}
      <DetailsSection {...sectionProps} form={form} />
      <PhotoSection workEntry={workEntry} />
      <PriceSection workEntry={workEntry} />
      {hasHiddenData(workEntry, detailLevel) && <Notice tone="neutral" message={t('entry.hiddenData')} />}
      {isEditableDraft && <DeleteDraftButton workEntryId={workEntry.id} />}
    </TabScreen>
  );
}
