import { useMemo } from 'react';

import { getIdleAppearance } from '@components/organisms/mapProps';
import { TileFreeMap } from '@components/organisms/TileFreeMap/TileFreeMap';
import { usePlatform } from '@context/PlatformContext';
import { useWorkspace } from '@context/WorkspaceContext';
import { getHomePosition } from '@domain/geometry';
import { useMapFields } from '@hooks/useMapFields';
import { useCompany } from '@hooks/useRecords';
import { useSettings } from '@hooks/useSettings';

/** The platform's map with the workspace's fields and home point. Sample mode is tile-free, to make no network call. */
export function WorkspaceMap(mapProps) {
  const platform = usePlatform();
  const MapView = useWorkspace().isSampleMode ? TileFreeMap : platform.MapView;
  const { mapType } = useSettings();
  const fields = useMapFields();
  const company = useCompany();
  const homePosition = useMemo(() => getHomePosition(company), [company]);

  return (
    <MapView
      fields={fields}
      getFieldAppearance={getIdleAppearance}
      homePosition={homePosition}
      mapType={mapType}
      {...mapProps}
    />
  );
}
