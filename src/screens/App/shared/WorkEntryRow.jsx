import { useWindowDimensions } from 'react-native';

import { Row } from '@components/atoms/Row';
import { ListRow } from '@components/molecules/ListRow';
import { useFormatters } from '@context/FormattersContext';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useOrderDetails } from '@hooks/useOrderDetails';
import { joinDetails } from '@i18n/joinDetails';

import { useWorkEntrySummary } from './useWorkEntrySummary';
import { WorkEntryStatusPill } from './WorkEntryStatusPill';

/** Below this width, at the user's text size, a pill beside the title would leave it only a few letters. */
const TRAILING_PILL_MIN_WIDTH = 350;

/**
 * A work entry with its state, under "Task · Customer" with its date and time. A list within one order passes a
 * `title` that holds the date, and the row then shows area, time and production.
 */
export function WorkEntryRow({ workEntry, title, onPress }) {
  const { formatRelativeDate } = useFormatters();
  const orderDetails = useOrderDetails(workEntry.orderId);
  const { area, time, production } = useWorkEntrySummary(workEntry);
  const openScreen = useOpenScreen();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < TRAILING_PILL_MIN_WIDTH;
  const pill = <WorkEntryStatusPill workEntry={workEntry} />;

  return (
    <ListRow
      title={title ?? orderDetails.title}
      subtitle={joinDetails(title ? [area, time, production] : [formatRelativeDate(workEntry.date), time || area])}
      trailing={!isNarrow && pill}
      onPress={onPress ?? (() => openScreen('WorkEntry', { workEntryId: workEntry.id }))}
    >
      {isNarrow && <Row>{pill}</Row>}
    </ListRow>
  );
}
