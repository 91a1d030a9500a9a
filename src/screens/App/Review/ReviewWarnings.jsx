import { useTranslation } from 'react-i18next';

import { Notice } from '@components/molecules/Notice';
import { useFormatters } from '@context/FormattersContext';
import { findReviewWarnings } from '@domain/reviewWarnings';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useRecords } from '@hooks/useRecords';

/** Returns the values that the message of warning interpolates. */
function getMessageValues(warning, { formatArea, formatDuration, formatPercent, formatQuantity }) {
  switch (warning.type) {
    case 'entryArea':
    case 'orderArea':
      return {
        area: formatArea(warning.areaHa),
        percent: formatPercent(warning.percent),
        fieldsArea: formatArea(warning.fieldsAreaHa),
        count: warning.fieldCount,
      };
    case 'overlap':
      return { names: warning.resourceNames.join(', '), duration: formatDuration(warning.minutes) };
    case 'longLine':
    case 'overnightLine':
      return { names: warning.resourceNames.join(', ') };
    case 'zeroUnits':
    case 'missingPrice':
      return { task: warning.taskTemplate.name, context: warning.taskTemplate.unitBasis };
    case 'duplicateQuantity':
      return {
        product: warning.product.name,
        quantity: formatQuantity(warning.quantityLine.quantity, warning.quantityLine.unit),
      };
    case 'staffTime':
      return {
        staffDuration: formatDuration(warning.staffMinutes),
        machineDuration: formatDuration(warning.machineMinutes),
      };
    default:
      return {};
  }
}

/** Returns the route that shows the cause of warning, where that lies outside workEntry. */
function findCauseRoute(warning, workEntry) {
  if (warning.type === 'overlap' && warning.otherWorkEntry.id !== workEntry.id) {
    return { routeName: 'WorkEntry', params: { workEntryId: warning.otherWorkEntry.id } };
  }
  if (warning.type === 'missingPrice') {
    return { routeName: 'TaskTemplateEdit', params: { taskTemplateId: warning.taskTemplate.id } };
  }
  return undefined;
}

export function ReviewWarnings({ workEntry }) {
  const { t } = useTranslation('review');
  const formatters = useFormatters();
  const openScreen = useOpenScreen();
  const records = useRecords();
  const warnings = workEntry.status === 'submitted' ? findReviewWarnings(records, [workEntry]).get(workEntry.id) : [];

  return warnings.map((warning, index) => {
    const causeRoute = findCauseRoute(warning, workEntry);
    return (
      <Notice
        key={index}
        tone="warning"
        message={t(`warnings.${warning.type}.message`, getMessageValues(warning, formatters))}
        action={
          causeRoute && {
            label: t(`warnings.${warning.type}.action`),
            onPress: () => openScreen(causeRoute.routeName, causeRoute.params),
          }
        }
      />
    );
  });
}
