/** The Android date and time prompt. Android has no dialog that asks for both. */
import {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DateTimePromptProps } from '../types';

type Step = Pick<AndroidNativeProps, 'value' | 'minimumDate' | 'maximumDate'> & {
  mode: 'date' | 'time';
};

export function DateThenTimeDialogs({
  value,
  minimum,
  maximum,
  onChange,
  onClose,
}: DateTimePromptProps): null {
  // Held in state, so that a new render of the form does not reset an open dialog.
  const [step, setStep] = useState<Step>({
    mode: 'date',
    value,
    minimumDate: minimum,
    maximumDate: maximum,
  });

  const handleAnswer = useEffectEvent((answer: Date | null) => {
    if (answer && step.mode === 'date') {
      setStep({ mode: 'time', value: answer });
      return;
    }
    if (answer) onChange(answer);
    onClose();
  });

  useEffect(() => openDialog(step, (answer) => handleAnswer(answer)), [step]);

  return null;
}

/** Returns a function that closes the dialog, unanswered, if it is still open. */
function openDialog(step: Step, onAnswer: (answer: Date | null) => void): () => void {
  let isOpen = true;

  function finish(answer: Date | null): void {
    if (!isOpen) return;
    isOpen = false;
    onAnswer(answer);
  }

  DateTimePickerAndroid.open({
    ...step,
    onValueChange: (_event, answer) => finish(answer),
    onDismiss: () => finish(null),
    onError: () => finish(null),
  });

  return () => {
    if (!isOpen) return;
    isOpen = false;
    void DateTimePickerAndroid.dismiss(step.mode);
  };
}
