import { latestStart } from '@stoopside/contract';
import { useLayoutEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useNow, useServices } from '../../../../services';

interface TimePickerProps {
  value: Date;
  onChange: (time: Date) => void;
  onClose: () => void;
}

/** The phone's own picker, limited to the times at which a hang may start. */
export function TimePicker(props: TimePickerProps): ReactElement {
  const { dialogs } = useServices().device;
  const now = useNow();

  // The keyboard would cover the wheels that iOS shows in the form.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return <dialogs.DateTimePrompt minimum={now} maximum={latestStart(now)} {...props} />;
}
