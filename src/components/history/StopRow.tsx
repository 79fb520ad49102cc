import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import {
  formatSteps,
  formatTemperature,
  formatTime,
  joinParts,
} from '@/helpers/format';
import { useActions } from '@/hooks/useAppContext';
import type { HistorySample } from '@/stores/history.store';

export function StopRow({ stop }: { stop: HistorySample }): ReactElement {
  const { movement } = useActions();
  const time = formatTime(stop.timeMs);
  const temperature =
    stop.temperatureC === null ? null : formatTemperature(stop.temperatureC);

  return (
    <Touchable
      label={formatSteps(stop.position)}
      aria-valuetext={joinParts(time, temperature)}
      onPress={() => void movement.confirmMoveTo(stop)}
      className="min-h-14 flex-row items-center gap-3.5 rounded-card border border-surfaceOutline bg-surface px-3.5"
    >
      <Text color="muted" isNumeric>
        {time}
      </Text>
      <Text variant="label" isNumeric className="flex-1">
        {formatSteps(stop.position)}
      </Text>
      <Text color="muted" isNumeric>
        {temperature}
      </Text>
      <Icon name="undo-variant" color="accent" size={20} />
    </Touchable>
  );
}
