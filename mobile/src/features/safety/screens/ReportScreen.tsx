import { zodResolver } from '@hookform/resolvers/zod';
import { newReportSchema, REPORT_REASONS, TEXT_LIMITS } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  Button,
  ChoiceRow,
  Field,
  FormTextField,
  Group,
  Notice,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '../../../components/ui';
import type { ScreenProps } from '../../../core/routes';
import { t } from '../../../i18n';
import { useDiscardQuestion } from '../../../services';
import { ReportSent } from '../components/ReportSent';
import { useReportAudience, useSendReport } from '../hooks/useReporting';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const subject = route.params;
  const audience = useReportAudience(subject);
  const send = useSendReport();
  const form = useForm({
    resolver: zodResolver(newReportSchema),
    defaultValues: { ...subject, text: '' },
  });
  const reason = useController({ control: form.control, name: 'reason' });
  const submit = form.handleSubmit((report) => send.mutate(report));
  useDiscardQuestion(form.formState.dirtyFields.text === true && !send.isSuccess);

  if (send.data) return <ReportSent receipt={send.data} targetUserId={subject.targetUserId} />;
  return (
    <Screen
      white
      header={
        <ScreenHeader title={subject.messageId ? t('safety.reportMessage') : t('safety.report')} />
      }
      footer={
        <Button
          label={t('safety.sendReport')}
          busy={form.formState.isSubmitting || send.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <ScrollBody gutter="xl">
        <Field label={t('safety.reason')} error={reason.fieldState.error?.message}>
          <Group>
            {REPORT_REASONS.map((option) => (
              <ChoiceRow
                key={option}
                title={t(`safety.reasons.${option}`)}
                checked={option === reason.field.value}
                onPress={() => reason.field.onChange(option)}
              />
            ))}
          </Group>
        </Field>
        <FormTextField
          control={form.control}
          name="text"
          label={t('safety.whatHappened')}
          optional
          multiline
          limit={TEXT_LIMITS.reportText}
        />
        {audience && <Notice message={t(`safety.audience.${audience}`)} />}
      </ScrollBody>
    </Screen>
  );
}
