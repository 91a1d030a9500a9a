import { ImportScreen } from '@screens/App/Import/ImportScreen';

export const importRoutes = { Import: ImportScreen };
