import { zodResolver } from '@hookform/resolvers/zod';
import { startTimeProblem } from '@stoopside/contract';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { hangFormSchema, type HangFormInput, type HangFormValues } from '../formValues';
import { resolveStart } from '../startTimes';

export type HangForm = UseFormReturn<HangFormInput, unknown, HangFormValues>;

function checkTimes(values: HangFormValues, now: Date, check: z.RefinementCtx): void {
  const path = [values.timeOptions ? 'timeOptions' : 'startsAt'];
  for (const time of values.timeOptions ?? [values.startsAt]) {
    const message = startTimeProblem(resolveStart(time, now), now);
    if (message) check.addIssue({ code: 'custom', path, message });
  }
}

export function useNewHangForm(defaultValues: HangFormValues): HangForm {
  const { clock } = useServices();
  const schema = hangFormSchema.superRefine((values, check) => {
    checkTimes(values, clock.now(), check);
    if (values.audience === 'invited' && values.invitees.length === 0) {
      check.addIssue({ code: 'custom', path: ['invitees'], message: t('hangForm.chooseInvitees') });
    }
  });
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

export function useEditHangForm(defaultValues: HangFormValues): HangForm {
  const { clock } = useServices();
  const schema = hangFormSchema.superRefine((values, check) => {
    // A hang that has begun can still be edited, as long as its time is left alone.
    if (values.startsAt !== defaultValues.startsAt) checkTimes(values, clock.now(), check);
  });
  return useForm({ resolver: zodResolver(schema), defaultValues });
}
