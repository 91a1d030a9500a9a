import { useTranslation } from 'react-i18next';

import { selectSubmittedWorkEntries } from '@domain/reviewInbox';
import { listReturnedDrafts } from '@domain/workEntryRules';
import { useIsOwner, useMembership } from '@hooks/useMembership';
import { getTabName } from '@hooks/useOpenScreen';
import { useRecordsSelector } from '@hooks/useRecords';

import { TABS } from './tabs';

/** Returns what the tab bar and the side rail show for each tab of the navigator's state. */
export function useTabItems({ state, navigation }) {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const reviewCount = useRecordsSelector((records) => (isOwner ? selectSubmittedWorkEntries(records).length : 0));
  const reviewRouteName = state.routeNames.includes(getTabName('ReviewList')) ? 'ReviewList' : 'OrderList';
  const { userId } = useMembership();
  const returnedCount = useRecordsSelector(({ workEntries }) => listReturnedDrafts(workEntries, userId).length);
  const badgeCounts = { [reviewRouteName]: reviewCount, RecordHome: returnedCount };

  function openTab(route, isSelected) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return state.routes.map((route, index) => {
    const { rootRouteName, icon } = TABS.find((tab) => getTabName(tab.rootRouteName) === route.name);
    const isSelected = index === state.index;
    return {
      label: t(`tabs.${rootRouteName}`),
      icon,
      isSelected,
      badgeCount: badgeCounts[rootRouteName] ?? 0,
      onPress: () => openTab(route, isSelected),
    };
  });
}
