import { type ReactElement, useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';

import { usePalette } from '@/hooks/useAppContext';

import { DIAL, getArcPath, getDialPoint } from './dialGeometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** One poll interval during a move. Reanimated skips the animation when the system asks for reduced motion. */
const MARKER_TIMING = { duration: 500, easing: Easing.linear };

interface DialMarkerProps {
  positionFraction: number;
  targetFraction: number | null;
}

export function DialMarker({
  positionFraction,
  targetFraction,
}: DialMarkerProps): ReactElement {
  const palette = usePalette();
  const fraction = useSharedValue(positionFraction);
  const target =
    targetFraction === null ? null : getDialPoint(targetFraction, DIAL.radius);

  useEffect(() => {
    fraction.set(withTiming(positionFraction, MARKER_TIMING));
  }, [fraction, positionFraction]);

  const travelledProps = useAnimatedProps(() => ({
    d: getArcPath(0, fraction.get()),
  }));
  const remainingProps = useAnimatedProps(() => ({
    d: getArcPath(fraction.get(), targetFraction ?? fraction.get()),
  }));
  const markerProps = useAnimatedProps(() => {
    const { x, y } = getDialPoint(fraction.get(), DIAL.radius);
    return { cx: x, cy: y };
  });

  return (
    <>
      <AnimatedPath
        animatedProps={travelledProps}
        stroke={palette.accent}
        strokeWidth={7}
        strokeLinecap="round"
        fill="none"
      />
      <AnimatedPath
        animatedProps={remainingProps}
        stroke={palette.accentDim}
        strokeWidth={7}
        fill="none"
      />
      {target && (
        <Circle
          cx={target.x}
          cy={target.y}
          r={6}
          fill={palette.background}
          stroke={palette.accent}
          strokeWidth={2}
        />
      )}
      <AnimatedCircle
        animatedProps={markerProps}
        r={9}
        fill={palette.text}
        stroke={palette.background}
        strokeWidth={3}
      />
    </>
  );
}
