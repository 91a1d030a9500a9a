import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ListSkeleton } from '@components/molecules/ListSkeleton';
import { Screen } from '@components/organisms/Screen';
import { useFormatters } from '@context/FormattersContext';
import { hasOrderParents } from '@domain/orderRules';
import { useIsOwner } from '@hooks/useMembership';
import { getOrderDetails } from '@hooks/useOrderDetails';
import { useAreWorkEntriesLoaded, useRecords } from '@hooks/useRecords';
import { sizes } from '@themes/layout';

import { ReviewButtons } from './ReviewButtons';
import { ReviewSecondaryActions } from './ReviewSecondaryActions';
import { ReviewStatusNotices } from './ReviewStatusNotices';
import { ReviewSummary } from './ReviewSummary';
import { ReviewWarnings } from './ReviewWarnings';
import { useReviewSequence } from './useReviewSequence';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { OwnerOnlyScreen } from '../shared/OwnerOnlyScreen';
import { PhotoSection } from '../shared/PhotoSection';
import { PriceBreakdown } from '../shared/PriceBreakdown';
import { useAuthorName } from '../shared/useAuthorName';
import { WorkEntryStatusPill } from '../shared/WorkEntryStatusPill';

/** From this window width, the detail pane has room for two columns and for buttons in its header. */
const TWO_COLUMN_MIN_WIDTH = sizes.railWidth + sizes.listPaneWidth + 720;

export function ReviewDetailScreen({ route }) {
  const { workEntryId } = route.params;
  const { t } = useTranslation('review');
  const { formatRelativeDate } = useFormatters();
  const records = useRecords();
  const isOwner = useIsOwner();
  const areWorkEntriesLoaded = useAreWorkEntriesLoaded();
  const getAuthorName = useAuthorName();
  const sequence = useReviewSequence(workEntryId);
  const hasTwoColumns = useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH;
  const workEntry = records.workEntries.get(workEntryId);
  const { order, title } = getOrderDetails(records, workEntry?.orderId);

  if (!isOwner) {
    return <OwnerOnlyScreen title={t('list.title')} />;
  }
  if (!areWorkEntriesLoaded) {
    return (
      <Screen title={t('list.title')}>
        <ListSkeleton />
      </Screen>
    );
  }
  if (!order || !hasOrderParents(records, order)) {
    return <MissingRecordScreen title={t('list.title')} />;
  }

  const buttons = workEntry.status === 'submitted' && (
    <ReviewButtons workEntry={workEntry} order={order} sequence={sequence} isInHeader={hasTwoColumns} />
  );
  return (
    <Screen
      key={workEntryId}
      title={title}
      subtitle={t('detail.subtitle', { date: formatRelativeDate(workEntry.date), name: getAuthorName(workEntry) })}
      headerTrailing={hasTwoColumns && (buttons || <WorkEntryStatusPill workEntry={workEntry} size="medium" />)}
      footer={!hasTwoColumns && buttons}
    >
      <ReviewWarnings workEntry={workEntry} />
      <ReviewStatusNotices workEntry={workEntry} order={order} />
      <ReviewSummary workEntry={workEntry} hasTwoColumns={hasTwoColumns} />
      <PriceBreakdown workEntry={workEntry} />
      <PhotoSection workEntry={workEntry} isReadOnly />
      <ReviewSecondaryActions workEntry={workEntry} order={order} onReturned={sequence.openNextWorkEntry} />
    </Screen>
  );
}
