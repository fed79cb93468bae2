import { useCallback } from 'react';
import { useItemSheet } from '@/hooks/core/useItemSheet';
import { CLUSTER_MAX_ZOOM } from '@/lib/map/layers';
import type { MapCluster } from '@/lib/services/mapView';
import type { MapCameraState } from './useMapCamera';

/** Zooming a little past the split leaves room between the cluster's parts. */
const EXTRA_ZOOM = 0.6;

interface ClusterPress {
  handleClusterPress(cluster: MapCluster): void;
  sheetProps: { rinkIds: string[]; isOpen: boolean; onClose(): void };
}

/** A press on a cluster zooms in or, when its rinks share one point, lists them in a sheet. */
export function useClusterPress({ moveCamera }: MapCameraState): ClusterPress {
  const { item: rinkIds, isOpen, open, close } = useItemSheet<string[]>();

  const handleClusterPress = useCallback(
    async ({ center, expansionZoom, listRinkIds }: MapCluster) => {
      if (expansionZoom < CLUSTER_MAX_ZOOM) {
        moveCamera({ center, zoom: expansionZoom + EXTRA_ZOOM });
        return;
      }
      const clusterRinkIds = await listRinkIds();
      if (clusterRinkIds.length > 0) open(clusterRinkIds);
    },
    [moveCamera, open],
  );

  return { handleClusterPress, sheetProps: { rinkIds: rinkIds ?? [], isOpen, onClose: close } };
}
