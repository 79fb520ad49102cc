import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatSteps } from '@/helpers/format';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useNumberEntry } from '@/hooks/useNumberEntry';

import { Button } from './Button';
import { InlineMessage, type InlineMessageProps } from './InlineMessage';
import { Keypad } from './Keypad';
import { NumberInput } from './NumberInput';
import { ScrollArea } from './ScrollArea';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface NumberSheetProps {
  /** Names the sheet and its input. */
  title: string;
  /** Replaces the title row. */
  header?: ReactNode;
  /** Shown inside the field. */
  caption?: string;
  initialValue: number | null;
  range: { min: number; max: number };
  /** Replaces the general message for a value above `range.max`. */
  describeExcess?(value: number): string;
  /** Advice that does not block the value. */
  getMessage?(value: number | null): InlineMessageProps | null;
  submitLabel?: string;
  cancelLabel?: string;
  onSubmit(value: number): void;
  /** The cancel button, when it does more than `onClose`. */
  onCancel?(): void;
  onClose(): void;
}

/** Edits one integer. It closes after a valid submit, and never submits a value outside `range`. */
export function NumberSheet(props: NumberSheetProps): ReactElement {
  const {
    title,
    header,
    range,
    describeExcess,
    getMessage,
    onSubmit,
    onCancel,
    onClose,
  } = props;
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const entry = useNumberEntry(props.initialValue);
  const [rejectedText, setRejectedText] = useState<string | null>(null);
  const { value } = entry;
  const rangeText = {
    min: formatSteps(range.min),
    max: formatSteps(range.max),
  };

  // A value below the range may be unfinished, so it is reported only on submit.
  function getError(): string | null {
    const rangeError = t('keypad.outOfRange', rangeText);
    if (value !== null && value > range.max) {
      return describeExcess?.(value) ?? rangeError;
    }
    return rejectedText === entry.displayText ? rangeError : null;
  }

  function submitValue(): void {
    if (value === null || value < range.min || value > range.max) {
      return setRejectedText(entry.displayText);
    }
    onClose();
    onSubmit(value);
  }

  const error = getError();
  const message =
    error === null
      ? getMessage?.(value)
      : ({ text: error, color: 'error' } as const);
  const form = (
    <View className="shrink gap-2">
      <ScrollArea>
        {header ?? (
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-1.5">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text
              variant="caption"
              color="muted"
            >{`${rangeText.min} – ${rangeText.max}`}</Text>
          </View>
        )}
      </ScrollArea>
      <NumberInput
        label={title}
        caption={props.caption ?? title}
        entry={entry}
        hasError={error !== null}
        onSubmit={submitValue}
      />
      <View className="min-h-[34px] justify-center">
        {message && <InlineMessage {...message} />}
      </View>
    </View>
  );
  const keys = (
    <View className="gap-3">
      <Keypad
        onDigit={entry.appendDigit}
        onBackspace={entry.deleteDigit}
        onClear={() => entry.setText('')}
      />
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          label={props.cancelLabel ?? t('common.cancel')}
          onPress={onCancel ?? onClose}
        />
        <Button
          className="flex-[1.8]"
          variant="primary"
          label={props.submitLabel ?? t('common.save')}
          onPress={submitValue}
        />
      </View>
    </View>
  );

  return (
    <Sheet label={title} onDismiss={onClose}>
      <View className={`shrink ${isLandscape ? 'flex-row gap-5' : 'gap-2'}`}>
        <View className={isLandscape ? 'flex-1' : 'shrink'}>{form}</View>
        <View className={isLandscape ? 'flex-1' : ''}>{keys}</View>
      </View>
    </Sheet>
  );
}
