import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { EmptyState } from '@components/molecules/EmptyState';
import { Notice } from '@components/molecules/Notice';
import { Screen } from '@components/organisms/Screen';
import { countUnsentRecords } from '@domain/syncStates';
import { useSyncStatus } from '@hooks/useSyncStatus';

function CrashScreen({ onRetry }) {
  const { t } = useTranslation();
  const unsentCount = useSyncStatus(({ syncItems }) => countUnsentRecords(syncItems));

  return (
    <Screen title={t('appName')}>
      <EmptyState icon={faTriangleExclamation} title={t('crash.title')} message={t('crash.message')}>
        {unsentCount > 0 && <Notice tone="warning" message={t('crash.unsent', { count: unsentCount })} />}
        <Button label={t('actions.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

/** Replaces children that fail to render. The sync engine lives outside React and keeps sending meanwhile. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (this.state.hasCrashed) {
      return <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />;
    }
    return this.props.children;
  }
}
