import { zodResolver } from '@hookform/resolvers/zod';
import { askSchema, TEXT_LIMITS, type Hang } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button, FormTextField, Panel } from '../../../../components/ui';
import { showToast } from '../../../../core/toasts';
import { t } from '../../../../i18n';
import { useDiscardQuestion } from '../../../../services';
import { useRequestNote } from '../../hooks/useHangActions';

/** Asking takes one tap. The note comes afterwards, for those who want to add one. */
export function RequestNote({ hang }: { hang: Hang }): ReactElement {
  const form = useForm({ resolver: zodResolver(askSchema), values: { note: hang.myNote ?? '' } });
  const { isDirty } = form.formState;
  const save = useRequestNote(hang.id);
  useDiscardQuestion(isDirty);

  function confirmSaved({ myNote }: Hang): void {
    form.reset({ note: myNote ?? '' });
    Keyboard.dismiss();
    showToast({ message: t('hangs.noteSaved') });
  }

  const submit = form.handleSubmit(({ note }) =>
    save.mutate(note ?? null, { onSuccess: confirmSaved }),
  );

  return (
    <Panel>
      <FormTextField
        control={form.control}
        name="note"
        label={t('hangs.noteToHost')}
        placeholder={t('hangs.noteToHostHint')}
        limit={TEXT_LIMITS.requestNote}
        optional
        multiline
      />
      {isDirty && (
        <Button
          small
          variant="solid"
          label={t('hangs.saveNote')}
          busy={save.isPending}
          onPress={() => void submit()}
        />
      )}
    </Panel>
  );
}
