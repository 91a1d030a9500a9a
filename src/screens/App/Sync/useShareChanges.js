import { useTranslation } from 'react-i18next';

import { usePlatform } from '@context/PlatformContext';
import { useAction } from '@hooks/useAction';
import { useRecords } from '@hooks/useRecords';

import { describeRecord } from './describeRecord';
import { useDifferenceTexts } from './useDifferenceTexts';

/** Returns a handler that shares the user's side of differences as text, for work that cannot be synced. */
export function useShareChanges(syncItem, differences) {
  const { t } = useTranslation();
  const { sharing } = usePlatform();
  const { title, typeLabel } = describeRecord(t, useRecords(), syncItem);
  const { formatLabel, formatValue } = useDifferenceTexts(syncItem.table);
  const runAction = useAction();

  return () => {
    const lines = differences.map((difference) => `${formatLabel(difference)}: ${formatValue(difference, 'mine')}`);
    return runAction(() => sharing.shareText([`${typeLabel}: ${title}`, ...lines].join('\n')));
  };
}
