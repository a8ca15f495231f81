import { TIME_OPTIONS } from '@stoopside/contract';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { Fragment, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import {
  Button,
  Field,
  fieldBox,
  HStack,
  IconButton,
  Tappable,
  Text,
  VStack,
} from '../../../../components/ui';
import { colors } from '../../../../core/theme';
import { t } from '../../../../i18n';
import { useNow } from '../../../../services';
import { dayAndTime } from '../../../../utils/time';
import type { HangForm } from '../../hooks/useHangForm';
import { anotherTimeOption } from '../../startTimes';
import { TimePicker } from './TimePicker';

interface TimeRowProps {
  when: string;
  onPress: () => void;
  onRemove?: () => void;
}

function TimeRow({ when, onPress, onRemove }: TimeRowProps): ReactElement {
  return (
    <HStack gap="xs">
      <VStack fill>
        <Tappable
          aria-label={t('hangForm.changeTime', { when })}
          onPress={onPress}
          style={fieldBox}
        >
          <Clock size={20} color={colors.textTertiary} />
          <Text>{when}</Text>
        </Tappable>
      </VStack>
      {onRemove && (
        <IconButton icon={X} label={t('hangForm.removeTime', { when })} onPress={onRemove} />
      )}
    </HStack>
  );
}

export function TimeOptionsField({ form }: { form: HangForm }): ReactElement {
  const now = useNow();
  const { field, fieldState } = useController({ control: form.control, name: 'timeOptions' });
  const times = field.value ?? [];
  const [pickingIndex, setPickingIndex] = useState<number | null>(null);

  function setTimes(changed: string[]): void {
    field.onChange(changed);
    void form.trigger('timeOptions');
  }

  function replace(index: number, time: Date): void {
    setTimes(times.map((other, at) => (at === index ? time.toISOString() : other)));
  }

  function remove(index: number): void {
    setPickingIndex(null);
    setTimes(times.filter((_time, at) => at !== index));
  }

  return (
    <Field label={t('hangForm.times')} error={fieldState.error?.message}>
      {times.map((time, index) => (
        <Fragment key={index}>
          <TimeRow
            when={dayAndTime(time, now)}
            onPress={() => setPickingIndex(index === pickingIndex ? null : index)}
            onRemove={times.length > TIME_OPTIONS.min ? () => remove(index) : undefined}
          />
          {index === pickingIndex && (
            <TimePicker
              value={new Date(time)}
              onChange={(picked) => replace(index, picked)}
              onClose={() => setPickingIndex(null)}
            />
          )}
        </Fragment>
      ))}
      {times.length < TIME_OPTIONS.max && (
        <Button
          small
          variant="link"
          icon={Plus}
          label={t('hangForm.addTime')}
          onPress={() => setTimes([...times, anotherTimeOption(times, now)])}
        />
      )}
    </Field>
  );
}
