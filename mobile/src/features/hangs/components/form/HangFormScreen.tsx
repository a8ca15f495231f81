import { useNavigation } from '@react-navigation/native';
import type { Hang, NewHang } from '@stoopside/contract';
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
  save: (values: NewHang) => Promise<Hang>;
  onSaved: (hang: Hang) => void;
  children: ReactNode;
}

/** The frame shared by posting and editing. Who will see the hang stays in view above the button. */
export function HangFormScreen({
  form,
  title,
  communityName,
  saveLabel,
  save,
  onSaved,
  children,
}: HangFormScreenProps): ReactElement {
  const { control } = form;
  const showNearby = useWatch({ control, name: 'showNearby' });
  const { isDirty, isSubmitting } = useFormState({ control });
  const markSaved = useDiscardQuestion(isDirty);
  const navigation = useNavigation();

  const submit = form.handleSubmit(async (values) => {
    try {
      const hang = await save(values);
      markSaved();
      // The host may have left the form while it was being saved.
      if (navigation.isFocused()) onSaved(hang);
    } catch (error) {
      showFormFailure(form, error);
    }
  }, showFormProblem);

  const footer = (
    <>
      <Text variant="caption" color={colors.textSecondary} centered maxFontSizeMultiplier={1.2}>
        {describeAudience(communityName, showNearby ?? true)}
      </Text>
      <Button label={saveLabel} busy={isSubmitting} onPress={() => void submit()} />
    </>
  );

  return (
    <Screen white header={<ScreenHeader title={title} />} footer={footer}>
      <ScrollBody gutter="xl">{children}</ScrollBody>
    </Screen>
  );
}
