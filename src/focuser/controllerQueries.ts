import type { CommandQueue } from './CommandQueue';
import type { ControllerInfo } from './types';

export interface MotionSample {
  isMoving: boolean;
  position: number;
}

export type StartupInfo = Pick<
  ControllerInfo,
  'deviceMax' | 'hasProbe' | 'firmwareBacklashSteps'
>;

/** Reads the flag first, so that an idle sample never holds a mid-travel position. */
export async function readMotionSample(
  queue: CommandQueue,
): Promise<MotionSample> {
  const isMoving = await queue.query('isMoving');
  const position = await queue.query('position');
  return { isMoving, position };
}

async function readFirmwareBacklashSteps(
  queue: CommandQueue,
): Promise<number | null> {
  const hasIn = await queue.queryOptional('hasBacklashIn');
  const inSteps = hasIn ? await queue.queryOptional('backlashInSteps') : 0;
  const hasOut = await queue.queryOptional('hasBacklashOut');
  const outSteps = hasOut ? await queue.queryOptional('backlashOutSteps') : 0;
  if (hasIn === null && hasOut === null) return null;
  return Math.max(inSteps ?? 0, outSteps ?? 0);
}

export async function readStartupInfo(
  queue: CommandQueue,
): Promise<StartupInfo> {
  const deviceMax =
    (await queue.queryOptional('deviceMax')) ??
    (await queue.queryOptional('deviceMax'));
  const hasProbe = await queue.queryOptional('hasProbe');
  const firmwareBacklashSteps = await readFirmwareBacklashSteps(queue);
  return { deviceMax, hasProbe, firmwareBacklashSteps };
}
