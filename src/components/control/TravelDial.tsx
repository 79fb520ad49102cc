import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MotionPill } from '@/components/MotionPill';
import { PositionText } from '@/components/PositionText';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { formatSteps } from '@/helpers/format';
import { useLimits, usePalette, useStatus } from '@/hooks/useAppContext';
import { useElementSize } from '@/hooks/useElementSize';
import { selectIsStale } from '@/stores/status.store';

import { DIAL, getRadialLinesPath, getTravelFraction } from './dialGeometry';
import { DialMarker } from './DialMarker';
import { DialScale } from './DialScale';

const MIN_SCALE = 0.7;
const MIN_SCALE_WITH_CAPTION = 0.8;
const MAX_SCALE = 1.5;
const POSITION_FONT_SIZE = 46;
/** Font size times character count that still fits inside the ticks. */
const POSITION_TEXT_CAPACITY = 285;

/** Takes the height that the controls leave. Where that is too little for a dial, it shows the number over a bar. */
export function TravelDial(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [size, handleLayout] = useElementSize();
  const { safetyMax, deviceMax } = useLimits();
  const position = useStatus((status) => status.position);
  const targetPosition = useStatus((status) => status.targetPosition);
  const isStale = useStatus(selectIsStale);

  const scale = Math.min(
    size.width / DIAL.width,
    size.height / DIAL.height,
    MAX_SCALE,
  );
  const travel = position === null ? null : (deviceMax ?? safetyMax);
  const getFraction = (value: number | null): number | null =>
    travel === null || value === null ? null : getTravelFraction(value, travel);
  const positionFraction = getFraction(position);
  const limitFraction = getFraction(safetyMax);
  const fontSize =
    scale *
    Math.min(
      POSITION_FONT_SIZE,
      POSITION_TEXT_CAPACITY / formatSteps(position).length,
    );

  const compactReadout = (
    <View className="w-full gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <PositionText variant="display" />
        {position !== null && <MotionPill />}
      </View>
      <ProgressBar fraction={positionFraction ?? 0} />
    </View>
  );
  const dial = (
    <View style={{ width: DIAL.width * scale, height: DIAL.height * scale }}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={`0 0 ${DIAL.width} ${DIAL.height}`}
      >
        <DialScale travel={travel} limitFraction={limitFraction ?? 1} />
        {positionFraction !== null && (
          <DialMarker
            positionFraction={positionFraction}
            targetFraction={getFraction(targetPosition)}
          />
        )}
        {limitFraction !== null && (
          <Path
            d={getRadialLinesPath([limitFraction], -9, 9)}
            stroke={palette.warning}
            strokeWidth={3}
            strokeLinecap="round"
          />
        )}
      </Svg>
      <View
        className="absolute inset-x-0 bottom-0 items-center"
        style={{ paddingBottom: 6 * scale }}
      >
        {scale >= MIN_SCALE_WITH_CAPTION && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {t('control.position')}
          </Text>
        )}
        <PositionText
          variant="display"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: 64 * scale }}
        />
        <View className="h-[30px]">{position !== null && <MotionPill />}</View>
      </View>
    </View>
  );

  return (
    <View className="min-h-12 flex-1" onLayout={handleLayout}>
      <View
        className={`absolute inset-0 items-center justify-center ${isStale ? 'opacity-60' : ''}`}
      >
        {scale < MIN_SCALE ? compactReadout : dial}
      </View>
    </View>
  );
}
