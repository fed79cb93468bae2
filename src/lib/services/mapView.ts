import type { Bounds } from '@fresh-sheet/domain/geo/bounds';
import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import type { Ref } from 'react';
import type { ColorScheme } from '@/constants/colors';
import type { MapCamera } from '@/lib/map/camera';
import type { Pin, PinCollection } from '@/lib/map/pins';

export interface MapViewport extends MapCamera {
  bounds: Bounds;
}

export interface MapCluster {
  center: Coordinates;
  /** The zoom at which the cluster splits. */
  expansionZoom: number;
  listRinkIds(): Promise<string[]>;
}

export interface MapViewHandle {
  moveCamera(camera: MapCamera, durationMs: number): void;
}

/** A north-up map that draws the layers of lib/map/layers.ts. Handlers must be memoized. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  colorScheme: ColorScheme;
  /** Read once, when the view mounts. */
  initialCamera: MapCamera;
  /** Clustered by the view. Must be memoized, since each new value is serialized whole. */
  pins?: PinCollection;
  /** Drawn larger and above the clusters. */
  highlightedPin?: Pin | null;
  userPosition?: Coordinates | null;
  /** The height covered at the foot of the view. The logo and attribution stay above it. */
  bottomInset?: number;
  /** Called when the map has loaded, and each time it comes to rest. */
  onViewportChange(viewport: MapViewport): void;
  onPinPress?(rinkId: string): void;
  onClusterPress?(cluster: MapCluster): void;
  /** Called with false when the base map cannot load, and with true once it has. */
  onAvailabilityChange?(isAvailable: boolean): void;
}
