import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { Vibration } from 'react-native';

import type { HapticKind } from '@/services/types';

const CONNECTION_LOST_DURATION_MS = 700;

/** One, two or three pulses, or one long buzz, so that they can be told apart through a glove. */
const HAPTICS: Record<HapticKind, () => unknown> = {
  step: () => impactAsync(ImpactFeedbackStyle.Medium),
  arrival: () => notificationAsync(NotificationFeedbackType.Success),
  rejection: () => notificationAsync(NotificationFeedbackType.Error),
  connectionLost: () => Vibration.vibrate(CONNECTION_LOST_DURATION_MS),
};

export function playHaptic(kind: HapticKind): void {
  HAPTICS[kind]();
}
