import type { Limits } from '@/focuser/limits';
import type { Stores } from '@/stores/createStores';

import type { ActionDependencies } from './types';

/** True while hardware is connected and the stored maximum was entered in demo mode. */
export function needsSafetyMaxReview({ settings, status }: Stores): boolean {
  return (
    settings.getValue().isSafetyMaxFromDemo && status.getState().device !== null
  );
}

/** The limits in force. A maximum that needs review counts as unset, which blocks every move. */
export function getActiveLimits(stores: Stores): Limits {
  return {
    safetyMax: needsSafetyMaxReview(stores)
      ? null
      : stores.settings.getValue().safetyMax,
    deviceMax: stores.status.getState().deviceMax,
  };
}

export interface SafetyActions {
  /** Returns whether a maximum is in force, and opens the sheet when none is. */
  requireSafetyMax(): boolean;
  openSheet(): void;
  closeSheet(): void;
  setSafetyMax(safetyMax: number): void;
  postponeSafetyMax(): void;
}

export function createSafetyActions({
  stores,
}: ActionDependencies): SafetyActions {
  const { settings, overlays } = stores;
  const { setSafetySheetOpen } = overlays.getState();

  return {
    requireSafetyMax() {
      const isSet = getActiveLimits(stores).safetyMax !== null;
      if (!isSet) setSafetySheetOpen(true);
      return isSet;
    },
    openSheet: () => setSafetySheetOpen(true),
    closeSheet: () => setSafetySheetOpen(false),
    setSafetyMax(safetyMax) {
      const isSafetyMaxFromDemo = settings.getValue().demoMode;
      settings.updateFields({
        safetyMax,
        isSafetyMaxFromDemo,
        safetyAcknowledged: true,
      });
      setSafetySheetOpen(false);
    },
    postponeSafetyMax() {
      const discardedMax = needsSafetyMaxReview(stores)
        ? { safetyMax: null, isSafetyMaxFromDemo: false }
        : {};
      settings.updateFields({ ...discardedMax, safetyAcknowledged: true });
      setSafetySheetOpen(false);
    },
  };
}
