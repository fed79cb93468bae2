import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import type { ColorScheme } from '@/constants/colors';

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface MapViewProps {
  colorScheme: ColorScheme;
  initialCamera: MapCamera;
}
