import type { ReactElement, ReactNode } from 'react';

import { Touchable } from './Touchable';

interface KeyButtonProps {
  label: string;
  onPress(): void;
  disabled?: boolean;
  children: ReactNode;
}

/** One cell of a grid of keys. It fills its share of the row. */
export function KeyButton(props: KeyButtonProps): ReactElement {
  return (
    <Touchable
      {...props}
      className="min-h-12 flex-1 items-center justify-center rounded-control border border-controlOutline bg-control"
    />
  );
}
