import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { t } from '../i18n';
import { RequestFailure } from './errors';
import { showFailure, showToast } from './toasts';

/** Shows why a save failed, and marks the fields that the server named. What was typed stays. */
export function showFormFailure<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  showFailure(error);
  if (!(error instanceof RequestFailure)) return;
  for (const [name, message] of Object.entries(error.fields)) {
    form.setError(name as Path<Values>, { message });
  }
}

/** For long forms, where the field at fault may be scrolled out of sight. */
export function showFormProblem(): void {
  showToast({ tone: 'danger', message: t('common.checkFields') });
}
