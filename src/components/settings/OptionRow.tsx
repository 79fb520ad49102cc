import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { LinkRow } from '@/components/LinkRow';
import { ScrollArea } from '@/components/ScrollArea';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

interface OptionRowProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  formatValue?(value: Value): string;
  onSelect(value: Value): void;
}

/** A row that opens a sheet of choices. */
export function OptionRow<Value extends string | number>({
  label,
  values,
  selectedValue,
  formatValue = String,
  onSelect,
}: OptionRowProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  function renderOption(value: Value): ReactElement {
    const isSelected = value === selectedValue;
    const surface = isSelected
      ? 'border-primaryOutline bg-primary'
      : 'border-border bg-field';
    return (
      <Touchable
        key={value}
        role="radio"
        label={formatValue(value)}
        aria-checked={isSelected}
        onPress={() => {
          closeSheet();
          onSelect(value);
        }}
        className={`min-h-[52px] grow basis-2/5 flex-row items-center justify-between rounded-control border px-4 ${surface}`}
      >
        <Text variant="label" color={isSelected ? 'onFill' : 'text'}>
          {formatValue(value)}
        </Text>
        {isSelected && <Icon name="check" color="onFill" size={20} />}
      </Touchable>
    );
  }

  return (
    <>
      <LinkRow
        label={label}
        value={formatValue(selectedValue)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet label={label} onDismiss={closeSheet}>
          <Text role="heading" variant="heading">
            {label}
          </Text>
          <ScrollArea contentContainerClassName="flex-row flex-wrap gap-2">
            {values.map(renderOption)}
          </ScrollArea>
          <Button label={t('common.cancel')} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
