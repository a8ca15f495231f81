import type { Hang, HangChanges, NewHang } from '@stoopside/contract';
import { useState, type ReactElement } from 'react';
import { WaitingScreen } from '../../../components/ui';
import type { ScreenProps } from '../../../core/routes';
import { t } from '../../../i18n';
import { HangFields } from '../components/form/HangFields';
import { HangFormScreen } from '../components/form/HangFormScreen';
import { useHang } from '../hooks/useHang';
import { useEditHang } from '../hooks/useHangActions';
import { useHangForm, valuesOf } from '../hooks/useHangForm';

function EditHangForm({ hang, onSaved }: { hang: Hang; onSaved: () => void }): ReactElement {
  const [saved] = useState(() => valuesOf(hang));
  const form = useHangForm(saved, saved.startsAt);
  const { dirtyFields } = form.formState;
  const edit = useEditHang(hang.id);

  /** What the host left alone is not sent, so it stays exactly as it is. */
  function onlyChanged(values: NewHang): HangChanges {
    return Object.fromEntries(
      Object.entries(values).filter(([name]) => dirtyFields[name as keyof NewHang]),
    );
  }

  return (
    <HangFormScreen
      form={form}
      title={t('hangForm.edit')}
      communityName={hang.community?.name ?? ''}
      saveLabel={t('common.saveChanges')}
      save={(values) => edit.mutateAsync(onlyChanged(values))}
      onSaved={onSaved}
    >
      <HangFields form={form} joinedCount={hang.joinedCount} />
    </HangFormScreen>
  );
}

export function EditHangScreen({ route, navigation }: ScreenProps<'EditHang'>): ReactElement {
  const source = useHang(route.params.hangId);
  if (!source.data) return <WaitingScreen title={t('hangForm.edit')} source={source} />;
  return <EditHangForm hang={source.data} onSaved={() => navigation.goBack()} />;
}
