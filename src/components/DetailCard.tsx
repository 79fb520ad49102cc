import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from './RowGroup';
import { Text } from './Text';

interface DetailCardProps {
  /** Label and value pairs. */
  details: [string, string][];
}

export function DetailCard({ details }: DetailCardProps): ReactElement {
  return (
    <RowGroup isOutlined>
      {details.map(([label, value]) => (
        <View
          key={label}
          accessible
          aria-label={`${label}, ${value}`}
          className="flex-row items-center justify-between gap-4 py-2.5"
        >
          <Text color="muted" className="shrink">
            {label}
          </Text>
          <Text variant="bodyStrong" className="shrink text-right">
            {value}
          </Text>
        </View>
      ))}
    </RowGroup>
  );
}
