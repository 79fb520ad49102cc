import { Snackbar } from 'react-native-snackbar';

import type { ToastOptions } from '@/services/types';
import { FONT_FAMILIES } from '@/theme/fonts';

const DURATION_MS = 5000;

export function showToast(options: ToastOptions): void {
  Snackbar.show({
    ...options,
    duration: DURATION_MS,
    numberOfLines: 3,
    fontFamily: FONT_FAMILIES.regular,
  });
}
