import { type ReactElement, useState } from 'react';

import { LinkRow } from '@/components/LinkRow';
import { NumberSheet, type NumberSheetProps } from '@/components/NumberSheet';

interface NumberRowProps extends Omit<NumberSheetProps, 'onClose'> {
  valueText: string;
}

export function NumberRow({
  valueText,
  ...sheetProps
}: NumberRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow
        label={sheetProps.title}
        value={valueText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NumberSheet {...sheetProps} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
