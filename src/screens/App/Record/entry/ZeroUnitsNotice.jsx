import { useTranslation } from 'react-i18next';

import { Notice } from '@components/molecules/Notice';
import { isMissingBilledUnits } from '@domain/workEntryRules';
import { useCompany } from '@hooks/useRecords';

/** Says, before Submit, that the office could bill nothing for workEntry. */
export function ZeroUnitsNotice({ workEntry, taskTemplate }) {
  const { t } = useTranslation('review');
  const { detailLevel } = useCompany();

  if (!isMissingBilledUnits(workEntry, taskTemplate, detailLevel)) {
    return null;
  }
  const message = t('warnings.zeroUnits.message', { task: taskTemplate.name, context: taskTemplate.unitBasis });
  return <Notice tone="warning" message={message} />;
}
