import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AccessibilityInfo } from 'react-native';

import type { Services } from './types';

type PortableServices = Pick<
  Services,
  'storage' | 'announceToScreenReader' | 'createId' | 'deviceLanguageCode'
>;

/** The services whose real implementation also runs in the browser preview. */
export function createPortableServices(): PortableServices {
  return {
    storage: AsyncStorage,
    announceToScreenReader: (text) =>
      AccessibilityInfo.announceForAccessibility(text),
    createId: randomUUID,
    deviceLanguageCode: getLocales()[0].languageCode,
  };
}
