import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLandscape } from '@/hooks/useIsLandscape';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  /** Drawn as a chain of circles. */
  icons: IconName[];
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({
  icons,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const isLandscape = useIsLandscape();
  return (
    <View
      className={`grow items-center justify-center px-2 ${isLandscape ? 'gap-3 py-1' : 'gap-5 py-6'}`}
    >
      <View className="flex-row items-center gap-1.5">
        {icons.map((icon, index) => (
          <Fragment key={icon}>
            {index > 0 && (
              <Icon name="dots-horizontal" color="faint" size={26} />
            )}
            <View className="h-16 w-16 items-center justify-center rounded-full border border-border">
              <Icon name={icon} color="muted" size={28} />
            </View>
          </Fragment>
        ))}
      </View>
      <View accessible className="gap-1.5">
        <Text variant="label" className="text-center">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
