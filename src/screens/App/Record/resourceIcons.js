import { MASTER_DATA_ICONS } from '../MasterData/masterDataIcons';

/** Maps the kind of a time line to its icon. */
export const RESOURCE_ICONS = { staff: MASTER_DATA_ICONS.staff, machine: MASTER_DATA_ICONS.machines };
