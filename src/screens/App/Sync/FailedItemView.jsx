import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faInbox } from '@fortawesome/free-solid-svg-icons/faInbox';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Button } from '@components/atoms/Button';
import { IconButton } from '@components/atoms/IconButton';
import { Row } from '@components/atoms/Row';
import { Notice } from '@components/molecules/Notice';
import { Screen } from '@components/organisms/Screen';
import { useFormatters } from '@context/FormattersContext';
import { useAction } from '@hooks/useAction';
import { useIsOwner } from '@hooks/useMembership';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useRepository } from '@hooks/useRepository';
import { joinDetails } from '@i18n/joinDetails';
import { createSyncQueueRepository } from '@repositories/syncQueueRepository';
import { mergeValues } from '@sync/merge';
import { isUpload } from '@sync/syncItems';
import { sizes } from '@themes/layout';

import { ChangeList } from './ChangeList';
import { describeRecord } from './describeRecord';
import { DiscardItemButton } from './DiscardItemButton';
import { findEditorRoute } from './editorRoutes';
import { formatFailureReason } from './failureReason';
import { useShareChanges } from './useShareChanges';

function listChanges(syncItem) {
  const { table, recordId, payload, baseValues } = syncItem;
  const mine = isUpload(syncItem) ? { photoIds: [recordId] } : { ...baseValues, ...payload };
  return mergeValues(table, { base: baseValues, mine, theirs: baseValues }).differences;
}

export function FailedItemView({ syncItem, records }) {
  const { t } = useTranslation('sync');
  const { formatDateTime } = useFormatters();
  const editorRoute = findEditorRoute(records, syncItem, useIsOwner());
  const { retryItem } = useRepository(createSyncQueueRepository);
  const runAction = useAction();
  const openScreen = useOpenScreen();
  const changes = listChanges(syncItem);
  const shareChanges = useShareChanges(syncItem, changes);
  const { title, typeLabel } = describeRecord(t, records, syncItem);
  // A retry of an acceptance at the previous task's price would fail again.
  const mainAction =
    syncItem.lastError?.code === 'order_task_changed'
      ? {
          label: t('failed.reviewAgain'),
          icon: faInbox,
          onPress: () => openScreen('ReviewDetail', { workEntryId: syncItem.recordId }),
        }
      : { label: t('actions.retry'), icon: faArrowsRotate, onPress: () => runAction(() => retryItem(syncItem.id)) };

  const footer = (
    <>
      <Button {...mainAction} />
      <Row isWrapping align="stretch">
        {editorRoute && (
          <Button
            label={t('actions.edit')}
            icon={faPen}
            variant="tonal"
            size="medium"
            flex={1}
            onPress={() => openScreen(editorRoute.name, editorRoute.params)}
          />
        )}
        <DiscardItemButton syncItem={syncItem} />
      </Row>
    </>
  );

  return (
    <Screen
      title={t('record:states.failed')}
      subtitle={joinDetails([typeLabel, title])}
      headerTrailing={<IconButton icon={faShareNodes} label={t('share')} variant="header" onPress={shareChanges} />}
      maxWidth={sizes.formWidth}
      footer={footer}
    >
      <Notice
        tone="error"
        title={t(syncItem.op === 'delete' ? 'failed.deleteTitle' : 'failed.title')}
        message={formatFailureReason(t, syncItem)}
      />
      <AppText color="onSurfaceVariant">
        {t('failed.message', { count: syncItem.attempts, time: formatDateTime(syncItem.changedAt) })}
      </AppText>
      <ChangeList title={t('changes.mine')} table={syncItem.table} differences={changes} side="mine" />
    </Screen>
  );
}
