import { faInbox } from '@fortawesome/free-solid-svg-icons/faInbox';
import { useTranslation } from 'react-i18next';

import { Card } from '@components/atoms/Card';
import { IconTile } from '@components/atoms/IconTile';
import { ListRow } from '@components/molecules/ListRow';
import { useFormatters } from '@context/FormattersContext';
import { selectSubmittedWorkEntries } from '@domain/reviewInbox';
import { useNow } from '@hooks/useNow';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useAreWorkEntriesLoaded, useRecords } from '@hooks/useRecords';

/** The way into the review inbox on a phone. */
export function ReviewCard() {
  const { t } = useTranslation('orders');
  const { formatTimeAgo } = useFormatters();
  const openScreen = useOpenScreen();
  const now = useNow();
  const areWorkEntriesLoaded = useAreWorkEntriesLoaded();
  const workEntries = selectSubmittedWorkEntries(useRecords());
  const count = workEntries.length;
  const texts =
    count > 0
      ? {
          title: t('reviewCard.title', { count }),
          subtitle: t('reviewCard.newest', { timeAgo: formatTimeAgo(workEntries[0].updatedAt, now) }),
        }
      : {
          title: t(areWorkEntriesLoaded ? 'reviewCard.emptyTitle' : 'loading'),
          subtitle: areWorkEntriesLoaded && t('reviewCard.emptySubtitle'),
        };

  return (
    <Card>
      <ListRow
        {...texts}
        leading={<IconTile icon={faInbox} tone={count > 0 ? 'info' : 'neutral'} />}
        onPress={() => openScreen('ReviewList')}
      />
    </Card>
  );
}
