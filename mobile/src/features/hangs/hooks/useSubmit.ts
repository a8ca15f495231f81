import { useNavigation } from '@react-navigation/native';
import type { Hang } from '@stoopside/contract';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { showFormFailure, showFormProblem } from '../../../core/formFailures';
import { useDiscardQuestion } from '../../../services';

/** Resolves to null if the host backed out at a question. */
type Save<Values> = (values: Values) => Promise<Hang | null>;

/** Checks and saves a screen's form, and asks before the screen is left with changes unsaved. */
export function useSubmit<Input extends FieldValues, Values>(
  form: UseFormReturn<Input, unknown, Values>,
  onSaved: (hang: Hang) => void,
): (save: Save<Values>) => void {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const markSaved = useDiscardQuestion(isDirty);

  async function saveAndLeave(save: Save<Values>, values: Values): Promise<void> {
    try {
      const hang = await save(values);
      if (!hang) return;
      markSaved();
      // The host may have left the form while it was being saved.
      if (navigation.isFocused()) onSaved(hang);
    } catch (error) {
      showFormFailure(form, error);
    }
  }

  return (save) => {
    void form.handleSubmit((values) => saveAndLeave(save, values), showFormProblem)();
  };
}
