import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { usePalette, useStores } from '@/hooks/useAppContext';

import { getArcPath, getRadialLinesPath } from './dialGeometry';

const TICK_COUNT = 50;
const TICK_FRACTIONS = Array.from(
  { length: TICK_COUNT + 1 },
  (_, index) => index / TICK_COUNT,
);
const MINOR_TICKS_PATH = getRadialLinesPath(TICK_FRACTIONS, -17, -13);
const MAJOR_TICKS_PATH = getRadialLinesPath(
  TICK_FRACTIONS.filter((_, index) => index % 5 === 0),
  -21,
  -13,
);
/** Presets closer than 1/200 of the travel share a dot, which bounds the path for 1,000 presets. */
const PRESET_RESOLUTION = 200;

interface DialScaleProps {
  /** null while disconnected. */
  travel: number | null;
  limitFraction: number;
}

/** The parts of the dial that do not follow the position. */
export const DialScale = memo(function DialScale({
  travel,
  limitFraction,
}: DialScaleProps): ReactElement {
  const palette = usePalette();
  const presets = useStore(useStores().presets, (state) => state.value);
  const presetFractions =
    travel === null
      ? []
      : presets.map(
          ({ position }) =>
            Math.round((position / travel) * PRESET_RESOLUTION) /
            PRESET_RESOLUTION,
        );
  const dotFractions = [...new Set(presetFractions)].filter(
    (fraction) => fraction <= 1,
  );

  return (
    <>
      <Path d={MINOR_TICKS_PATH + MAJOR_TICKS_PATH} stroke={palette.faint} />
      <Path
        d={getArcPath(0, limitFraction)}
        stroke={palette.border}
        strokeWidth={7}
        strokeLinecap="round"
        fill="none"
      />
      {limitFraction < 1 && (
        <Path
          d={getArcPath(limitFraction, 1)}
          stroke={palette.border}
          strokeWidth={7}
          strokeDasharray="2 4"
          fill="none"
        />
      )}
      {dotFractions.length > 0 && (
        <Path
          d={getRadialLinesPath(dotFractions, 14, 14.1)}
          stroke={palette.muted}
          strokeWidth={5}
          strokeLinecap="round"
        />
      )}
    </>
  );
});
