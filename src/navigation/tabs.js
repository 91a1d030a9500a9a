import { faAddressBook } from '@fortawesome/free-solid-svg-icons/faAddressBook';
import { faChartColumn } from '@fortawesome/free-solid-svg-icons/faChartColumn';
import { faClipboardList } from '@fortawesome/free-solid-svg-icons/faClipboardList';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faInbox } from '@fortawesome/free-solid-svg-icons/faInbox';
import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';

/**
 * isSplit: the wide layout shows the root screen beside the rest of the stack.
 * isRailShortcut: a tab only on an owner's side rail; on a phone, another tab links to its root screen.
 */
export const TABS = [
  { rootRouteName: 'ReviewList', icon: faInbox, isSplit: true, isRailShortcut: true },
  { rootRouteName: 'Map', icon: faMap },
  { rootRouteName: 'CustomerList', icon: faAddressBook, isSplit: true },
  { rootRouteName: 'OrderList', icon: faClipboardList, isSplit: true },
  { rootRouteName: 'RecordHome', icon: faStopwatch },
  { rootRouteName: 'Reports', icon: faChartColumn, isRailShortcut: true },
  { rootRouteName: 'More', icon: faEllipsis, isSplit: true },
];
