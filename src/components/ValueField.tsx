import type { ReactElement } from 'react';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ValueFieldProps {
  label: string;
  /** Shown at the leading edge; the value is centred without it. */
  caption?: string;
  value: string;
  onPress(): void;
  disabled?: boolean;
  className?: string;
}

/** Looks like a field, and opens the keypad. */
export function ValueField({
  caption,
  value,
  className = '',
  ...props
}: ValueFieldProps): ReactElement {
  return (
    <Touchable
      {...props}
      aria-valuetext={value}
      className={`min-h-12 flex-row items-center justify-center gap-1 rounded-control border border-border bg-field px-3 ${className}`}
    >
      {caption !== undefined && (
        <Text
          variant="caption"
          color="muted"
          numberOfLines={1}
          className="flex-1"
        >
          {caption}
        </Text>
      )}
      <Text variant="label" isNumeric adjustsFontSizeToFit>
        {value}
      </Text>
    </Touchable>
  );
}
