import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { joinParts } from '@/helpers/format';
import { usePalette } from '@/hooks/useAppContext';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  severity: 'warning' | 'error';
  title?: string;
  message: string;
  /** Makes the text a link, and adds `label` as its last line. */
  link?: { label: string; onPress(): void };
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

export function Banner({
  severity,
  title,
  message,
  link,
  children,
}: BannerProps): ReactElement {
  const palette = usePalette();
  const textClassName = `flex-1 py-1 ${children ? '' : 'pr-2'}`;
  const text = (
    <>
      {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
      <Text variant="caption" color={title === undefined ? 'text' : 'muted'}>
        {message}
      </Text>
    </>
  );

  return (
    <View
      role="alert"
      className="min-h-14 flex-row items-center gap-2.5 rounded-card border bg-surface py-1 pl-3 pr-1"
      style={{ borderColor: `${palette[severity]}80` }}
    >
      <Icon
        name={severity === 'error' ? 'alert-circle-outline' : 'alert-outline'}
        color={severity}
      />
      {link ? (
        <Touchable
          {...link}
          aria-valuetext={joinParts(title, message)}
          className={textClassName}
        >
          {text}
          <Text
            variant="captionStrong"
            color="accent"
            className="pt-0.5 underline"
          >
            {link.label}
          </Text>
        </Touchable>
      ) : (
        <View className={textClassName}>{text}</View>
      )}
      {children}
    </View>
  );
}
