import { FieldEditScreen } from '@screens/App/Fields/FieldEditScreen';
import { MapScreen } from '@screens/App/Map/MapScreen';

export const mapRoutes = { Map: MapScreen, FieldEdit: FieldEditScreen };
