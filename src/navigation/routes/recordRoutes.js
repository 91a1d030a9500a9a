import { MyEntriesScreen } from '@screens/App/Record/MyEntriesScreen';
import { MyHoursScreen } from '@screens/App/Record/MyHoursScreen';
import { NewRecordScreen } from '@screens/App/Record/NewRecordScreen';
import { RecordHomeScreen } from '@screens/App/Record/RecordHomeScreen';
import { TimeLineEditScreen } from '@screens/App/Record/TimeLineEditScreen';
import { WorkEntryScreen } from '@screens/App/Record/WorkEntryScreen';

export const recordRoutes = {
  RecordHome: RecordHomeScreen,
  NewRecord: NewRecordScreen,
  WorkEntry: WorkEntryScreen,
  TimeLineEdit: TimeLineEditScreen,
  MyEntries: MyEntriesScreen,
  MyHours: MyHoursScreen,
};
