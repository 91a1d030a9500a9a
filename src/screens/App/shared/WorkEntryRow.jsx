import { StatusRow } from '@components/molecules/StatusRow';
import { useFormatters } from '@context/FormattersContext';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useOrderDetails } from '@hooks/useOrderDetails';
import { joinDetails } from '@i18n/joinDetails';

import { useWorkEntrySummary } from './useWorkEntrySummary';
import { WorkEntryStatusPill } from './WorkEntryStatusPill';

/**
 * A work entry with its state, under "Task · Customer" with its date and time. A list within one order passes a
 * `title` that holds the date, and the row then shows area, time and production.
 */
export function WorkEntryRow({ workEntry, title, onPress }) {
  const { formatRelativeDate } = useFormatters();
  const orderDetails = useOrderDetails(workEntry.orderId);
  const { area, time, production } = useWorkEntrySummary(workEntry);
  const openScreen = useOpenScreen();

  return (
    <StatusRow
      title={title ?? orderDetails.title}
      subtitle={joinDetails(title ? [area, time, production] : [formatRelativeDate(workEntry.date), time || area])}
      pill={<WorkEntryStatusPill workEntry={workEntry} />}
      onPress={onPress ?? (() => openScreen('WorkEntry', { workEntryId: workEntry.id }))}
    />
  );
}
