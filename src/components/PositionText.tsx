import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatSteps } from '@/helpers/format';
import { useStatus } from '@/hooks/useAppContext';

import { Text } from './Text';

/** Always a position that the device reported, never an estimate. */
export function PositionText(props: ComponentProps<typeof Text>): ReactElement {
  const { t } = useTranslation();
  const position = formatSteps(useStatus((status) => status.position));
  return (
    <Text
      isNumeric
      aria-label={t('control.positionLabel', { position })}
      {...props}
    >
      {position}
    </Text>
  );
}
