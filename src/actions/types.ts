import type { TFunction } from 'i18next';

import type { Services } from '@/services/types';
import type { Stores } from '@/stores/createStores';

export interface ActionDependencies {
  services: Services;
  stores: Stores;
  t: TFunction;
}
