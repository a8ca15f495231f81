import { zodResolver } from '@hookform/resolvers/zod';
import { askSchema, TEXT_LIMITS, type Hang } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button, FormTextField, Notice, Panel } from '../../../../components/ui';
import { showToast } from '../../../../core/toasts';
import { t } from '../../../../i18n';
import { useDiscardQuestion } from '../../../../services';
import { useRequestNote } from '../../hooks/useGuestActions';

/** Asking takes one tap. The note comes afterwards, for those who want to add one. */
export function RequestNote({ hang }: { hang: Hang }): ReactElement | null {
  const form = useForm({
    resolver: zodResolver(askSchema),
    values: { note: hang.myNote ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty } = form.formState;
  const save = useRequestNote(hang.id);
  useDiscardQuestion(isDirty && hang.can.editNote);

  function confirmSaved({ myNote }: Hang): void {
    form.reset({ note: myNote ?? '' }, { keepDirtyValues: false });
    Keyboard.dismiss();
    showToast({ message: t('hangs.noteSaved') });
  }

  const submit = form.handleSubmit(({ note }) =>
    save.mutate(note ?? null, { onSuccess: confirmSaved }),
  );

  if (!hang.can.editNote) {
    // The request may have been answered while a note was being typed.
    const text = isDirty && form.getValues('note')?.trim();
    if (!text) return null;
    const title = hang.myState === 'joined' ? t('hangs.seatedBeforeNote') : t('hangs.noteNotSent');
    return <Notice tone="warning" title={title} message={t('common.quoted', { text })} />;
  }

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
