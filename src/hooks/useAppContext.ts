import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Actions, AppContext } from '@/actions/createAppContext';
import type { Limits } from '@/focuser/limits';
import type { Stores } from '@/stores/createStores';
import type { AppSettings } from '@/stores/settings.store';
import type { FocuserStatus } from '@/stores/status.store';
import { type Palette, PALETTES } from '@/theme/palettes';

export const AppReactContext = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  const context = useContext(AppReactContext);
  if (context === null) {
    throw new Error('useAppContext was called outside AppProviders');
  }
  return context;
}

export function useActions(): Actions {
  return useAppContext().actions;
}

export function useStores(): Stores {
  return useAppContext().stores;
}

/** Select single values: a poll then re-renders only the components whose value changed. */
export function useStatus<Selected>(
  selector: (status: FocuserStatus) => Selected,
): Selected {
  return useStore(useStores().status, selector);
}

export function useSetting<Name extends keyof AppSettings>(
  name: Name,
): AppSettings[Name] {
  return useStore(useStores().settings, ({ value }) => value[name]);
}

export function useLimits(): Limits {
  return {
    safetyMax: useSetting('safetyMax'),
    deviceMax: useStatus((status) => status.deviceMax),
  };
}

export function usePalette(): Palette {
  return PALETTES[useSetting('theme')];
}
