import { zodResolver } from '@hookform/resolvers/zod';
import { newHangSchema, startTimeProblem, type Hang, type NewHang } from '@stoopside/contract';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useServices } from '../../../services';

export type HangValues = z.input<typeof newHangSchema>;
export type HangForm = UseFormReturn<HangValues, unknown, NewHang>;

export function valuesOf(hang: Hang): HangValues {
  return {
    communityId: hang.communityId ?? '',
    type: hang.type,
    title: hang.title,
    note: hang.note ?? '',
    startsAt: hang.startsAt,
    placeText: hang.placeText ?? '',
    cap: hang.cap,
    showNearby: hang.showNearby,
  };
}

/** `savedStart` is an edited hang's own time, which is not checked against the clock. */
export function useHangForm(defaultValues: HangValues, savedStart?: string): HangForm {
  const { clock } = useServices().device;
  const schema = newHangSchema.superRefine(({ startsAt }, check) => {
    const message =
      startsAt === savedStart ? null : startTimeProblem(new Date(startsAt), clock.now());
    if (message) check.addIssue({ code: 'custom', path: ['startsAt'], message });
  });
  return useForm({ resolver: zodResolver(schema), defaultValues });
}
