import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface RowGroupProps {
  isOutlined?: boolean;
  children: ReactNode;
}

/** A card of rows with a hairline between them. */
export function RowGroup({
  isOutlined = false,
  children,
}: RowGroupProps): ReactElement {
  const surface = isOutlined
    ? 'border-border'
    : 'border-surfaceOutline bg-surface';
  return (
    <View className={`rounded-card border px-3.5 ${surface}`}>
      {Children.toArray(children).map((row, index) => (
        <View key={index} className={index > 0 ? 'border-t border-border' : ''}>
          {row}
        </View>
      ))}
    </View>
  );
}
