import { zodResolver } from '@hookform/resolvers/zod';
import { cancellationSchema, TEXT_LIMITS } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormTextField, Notice, WaitingScreen } from '../../../components/ui';
import type { ScreenProps } from '../../../core/routes';
import { t } from '../../../i18n';
import { FormScreen } from '../components/form/FormScreen';
import { useHang } from '../hooks/useHang';
import { useCancelHang } from '../hooks/useHostActions';
import { useSubmit } from '../hooks/useSubmit';

export function CancelHangScreen({ route, navigation }: ScreenProps<'CancelHang'>): ReactElement {
  const { hangId } = route.params;
  const source = useHang(hangId);
  const form = useForm({
    resolver: zodResolver(cancellationSchema),
    defaultValues: { reason: '' },
  });
  const { isSubmitting } = form.formState;
  const cancelling = useCancelHang(hangId);
  const submit = useSubmit(form, () => navigation.goBack());

  const hang = source.data;
  if (!hang) return <WaitingScreen title={t('cancelHang.title')} source={source} />;

  function cancel(stopRepeating: boolean): void {
    submit(({ reason }) => cancelling.mutateAsync({ reason, stopRepeating }));
  }

  const buttons = (
    <>
      <Button
        variant="danger"
        label={hang.weekly ? t('cancelHang.skipWeek') : t('hangs.cancelHang')}
        busy={isSubmitting}
        onPress={() => cancel(false)}
      />
      {hang.weekly && (
        <Button
          variant="tertiaryDanger"
          label={t('cancelHang.stopRepeating')}
          disabled={isSubmitting}
          onPress={() => cancel(true)}
        />
      )}
    </>
  );

  return (
    <FormScreen
      title={t('cancelHang.title')}
      subtitle={hang.title}
      caption={hang.weekly ? t('cancelHang.weeklyQuestion') : undefined}
      buttons={buttons}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label={t('cancelHang.reason')}
        placeholder={t('cancelHang.reasonHint')}
        limit={TEXT_LIMITS.cancelReason}
        optional
        multiline
      />
      <Notice message={t('cancelHang.whoIsTold')} />
    </FormScreen>
  );
}
