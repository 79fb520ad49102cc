import { useState } from 'react';

import { formatSteps } from '@/helpers/format';

/** One more than any valid value has, so that an extra digit is rejected instead of dropped. */
const MAX_DIGIT_COUNT = 9;

export interface NumberEntry {
  displayText: string;
  /** null when the text is empty or not a whole number. */
  value: number | null;
  setText(text: string): void;
  appendDigit(digit: string): void;
  deleteDigit(): void;
}

/** The text of a numeric field. The first digit replaces `initialValue`. */
export function useNumberEntry(initialValue: number | null): NumberEntry {
  const [editedText, setEditedText] = useState<string | null>(null);
  const text = editedText ?? String(initialValue ?? '');
  // Anything else stays as typed: reading "12.5" as 125 would move to the wrong position.
  const value = /^\d{1,15}$/.test(text) ? Number(text) : null;

  return {
    value,
    displayText: value === null ? text : formatSteps(value),
    setText: (typedText) => setEditedText(typedText.replace(/[,\s]/g, '')),
    appendDigit: (digit) =>
      setEditedText((currentText) =>
        `${currentText ?? ''}${digit}`
          .replace(/^0(?=\d)/, '')
          .slice(0, MAX_DIGIT_COUNT),
      ),
    deleteDigit: () => setEditedText(text.slice(0, -1)),
  };
}
