import type { Hang, NewHang } from '@stoopside/contract';
import type { MutateOptions } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Button, Screen, ScreenHeader, ScrollBody, Text } from '../../../../components/ui';
import { showFormFailure, showFormProblem } from '../../../../core/formFailures';
import { colors } from '../../../../core/theme';
import { useDiscardQuestion } from '../../../../services';
import type { HangForm } from '../../hooks/useHangForm';
import { describeAudience } from '../../wording';

interface HangFormScreenProps {
  form: HangForm;
  title: string;
  communityName: string;
  saveLabel: string;
  isSaving: boolean;
  save: (values: NewHang, outcome: MutateOptions<Hang, Error, unknown>) => void;
  onSaved: (hang: Hang) => void;
  children: ReactNode;
}

/** The frame shared by posting and editing. Who will see the hang stays in view above the button. */
export function HangFormScreen({
  form,
  title,
  communityName,
  saveLabel,
  isSaving,
  save,
  onSaved,
  children,
}: HangFormScreenProps): ReactElement {
  const { control } = form;
  const showNearby = useWatch({ control, name: 'showNearby' });
  const markSaved = useDiscardQuestion(useFormState({ control }).isDirty);

  function finish(hang: Hang): void {
    markSaved();
    onSaved(hang);
  }

  const submit = form.handleSubmit(
    (values) =>
      save(values, { onSuccess: finish, onError: (error) => showFormFailure(form, error) }),
    showFormProblem,
  );

  const footer = (
    <>
      <Text variant="caption" color={colors.secondText} centered maxFontSizeMultiplier={1.2}>
        {describeAudience(communityName, showNearby ?? true)}
      </Text>
      <Button label={saveLabel} busy={isSaving} onPress={() => void submit()} />
    </>
  );

  return (
    <Screen white header={<ScreenHeader title={title} />} footer={footer}>
      <ScrollBody gutter="xl">{children}</ScrollBody>
    </Screen>
  );
}
