import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Confirmation {
  title: string;
  message?: string;
  /** Label and value pairs. */
  details?: [string, string][];
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface OverlaysState {
  isSafetySheetOpen: boolean;
  confirmation: (Confirmation & { answer(isConfirmed: boolean): void }) | null;
  /** Waits here until the UI has handed it to the platform. */
  toastText: string | null;
  /** The open sheets and dialogs, bottom first. Screen readers see only the last. */
  overlayIds: string[];
  setSafetySheetOpen(isOpen: boolean): void;
  /** Resolves with the user's answer. A newer request declines an open one. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  showToast(text: string): void;
  /** Returns the waiting text and clears it. */
  takeToast(): string | null;
  /** Returns the function that removes the overlay. */
  registerOverlay(id: string): () => void;
}

export function createOverlaysStore(): StoreApi<OverlaysState> {
  return createStore<OverlaysState>((set, get) => ({
    isSafetySheetOpen: false,
    confirmation: null,
    toastText: null,
    overlayIds: [],
    setSafetySheetOpen: (isSafetySheetOpen) => set({ isSafetySheetOpen }),
    requestConfirmation(confirmation) {
      get().confirmation?.answer(false);
      return new Promise((resolve) => {
        const answer = (isConfirmed: boolean): void => {
          set({ confirmation: null });
          resolve(isConfirmed);
        };
        set({ confirmation: { ...confirmation, answer } });
      });
    },
    showToast: (toastText) => set({ toastText }),
    takeToast() {
      const { toastText } = get();
      set({ toastText: null });
      return toastText;
    },
    registerOverlay(id) {
      set({ overlayIds: [...get().overlayIds, id] });
      return () =>
        set({
          overlayIds: get().overlayIds.filter((otherId) => otherId !== id),
        });
    },
  }));
}
