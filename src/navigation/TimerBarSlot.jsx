import { getTabName } from '@hooks/useOpenScreen';
import { RunningTimerBar } from '@screens/App/shared/RunningTimerBar';

const RECORD_TAB_NAME = getTabName('RecordHome');

/** Shows the running timer on every screen that does not show it itself. */
export function TimerBarSlot({ state, navigation }) {
  const tabRoute = state.routes[state.index];
  const stackRoutes = tabRoute.state?.routes ?? [];

  function openWorkEntry(workEntryId) {
    navigation.navigate(RECORD_TAB_NAME, { screen: 'WorkEntry', params: { workEntryId }, initial: false, pop: true });
  }

  if (tabRoute.name === RECORD_TAB_NAME && stackRoutes.length <= 1) {
    return null;
  }
  return <RunningTimerBar hiddenWorkEntryId={stackRoutes.at(-1)?.params?.workEntryId} onPress={openWorkEntry} />;
}
