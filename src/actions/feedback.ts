import type { MoveRejection } from '@/focuser/limits';
import { describeRejection } from '@/helpers/describeRejection';
import type { HapticKind } from '@/services/types';

import type { ActionDependencies } from './types';

export function playHaptic(
  { services, stores }: ActionDependencies,
  kind: HapticKind,
): void {
  if (stores.settings.getValue().hapticsEnabled) services.playHaptic(kind);
}

/** Android's snackbar is a live region, so TalkBack reads each toast without a separate announcement. */
export function showToast({ stores }: ActionDependencies, text: string): void {
  stores.overlays.getState().showToast(text);
}

export function reportMoveProblem(
  dependencies: ActionDependencies,
  text: string,
): void {
  playHaptic(dependencies, 'rejection');
  showToast(dependencies, text);
}

export function reportRejection(
  dependencies: ActionDependencies,
  rejection: MoveRejection,
): void {
  if (rejection.code === 'safetyMaxUnset') {
    playHaptic(dependencies, 'rejection');
    dependencies.stores.overlays.getState().setSafetySheetOpen(true);
    return;
  }
  reportMoveProblem(dependencies, describeRejection(rejection, dependencies.t));
}

/** In the red theme, asks before anything that lights the screen. Resolves with true in the other themes. */
export async function confirmBrightScreen(
  { stores, t }: ActionDependencies,
  reason: 'filePicker' | 'themeChange',
): Promise<boolean> {
  if (stores.settings.getValue().theme !== 'red') return true;
  return stores.overlays.getState().requestConfirmation({
    title: t(`brightScreen.${reason}.title`),
    message: t(`brightScreen.${reason}.message`),
    confirmLabel: t('common.continue'),
  });
}
