import { memo, type ReactElement, useId } from 'react';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { RINK_ART_COLORS, RINK_MARKING_COLORS } from '@/constants/colors';

// The drawing is in feet, on a regulation sheet of 200 by 85.
const SHEET = { width: 200, height: 85, rx: 28 };
const FACE_OFF_CENTERS = [
  { cx: 31, cy: 20.5 },
  { cx: 31, cy: 64.5 },
  { cx: 169, cy: 20.5 },
  { cx: 169, cy: 64.5 },
];

const CROPS = {
  hero: { width: 190, height: 116, transform: 'translate(12 64) rotate(-6)' },
  thumbnail: { width: 130, height: 130, transform: 'translate(4 52) rotate(-14)' },
};

export type RinkArtTint = keyof typeof RINK_ART_COLORS;

interface RinkArtProps {
  tint: RinkArtTint;
  crop: keyof typeof CROPS;
}

function RinkMarkings(): ReactElement {
  const { red, blue, crease } = RINK_MARKING_COLORS;

  return (
    <G fill="none" strokeWidth={0.6}>
      <Path d="M11 36.5a6 6 0 0 1 0 12ZM189 36.5a6 6 0 0 0 0 12Z" fill={crease} stroke={red} />
      <Path d="M11 0v85M189 0v85" stroke={red} />
      <Path d="M75 0v85M125 0v85" stroke={blue} strokeWidth={1.8} />
      <Path d="M100 0v85" stroke={red} strokeWidth={1.8} />
      <Circle cx={100} cy={42.5} r={15} stroke={blue} />
      {FACE_OFF_CENTERS.map((center) => (
        <G key={`${center.cx},${center.cy}`}>
          <Circle {...center} r={15} stroke={red} />
          <Circle {...center} r={1.3} fill={red} />
        </G>
      ))}
    </G>
  );
}

/** A drawn rink that fills its parent, for rinks without a photo and for empty states. */
export const RinkArt = memo(function RinkArt({ tint, crop }: RinkArtProps): ReactElement {
  const gradientId = useId();
  const clipId = useId();
  const { top, bottom, surface } = RINK_ART_COLORS[tint];
  const { width, height, transform } = CROPS[crop];

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="xMinYMax slice"
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={top} />
          <Stop offset="1" stopColor={bottom} />
        </LinearGradient>
        <ClipPath id={clipId}>
          <Rect {...SHEET} />
        </ClipPath>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      <G transform={transform}>
        <Rect {...SHEET} fill={surface} stroke={RINK_MARKING_COLORS.boards} strokeWidth={7} />
        <G clipPath={`url(#${clipId})`}>
          <RinkMarkings />
        </G>
      </G>
    </Svg>
  );
});
