import type { Person } from '@stoopside/contract';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { Avatar, Field, HStack, LinkRow, Tappable, Text, VStack } from '../../../../components/ui';
import { RequestFailure } from '../../../../core/errors';
import { colors, radius, space, TOUCH_TARGET } from '../../../../core/theme';
import { t } from '../../../../i18n';
import { InvitePicker } from '../../../crew';
import type { HangForm } from '../../hooks/useHangForm';
import { namesOf } from '../../wording';

interface InviteesFieldProps {
  form: HangForm;
  communityId: string | undefined;
}

/** The server marks each person whom it will not invite by their id. */
export function nameRefusedInvitees(form: HangForm, error: unknown): void {
  if (!(error instanceof RequestFailure)) return;
  const names = namesOf(form.getValues('invitees').filter(({ id }) => id in error.fields));
  if (names) form.setError('invitees', { message: t('hangForm.cannotInvite', { names }) });
}

function InviteeChip({ person, onRemove }: { person: Person; onRemove: () => void }): ReactElement {
  return (
    <Tappable
      aria-label={t('hangForm.dontInvite', { name: person.displayName })}
      onPress={onRemove}
      style={styles.chip}
    >
      <Avatar person={person} size={32} />
      <Text variant="small" numberOfLines={1}>
        {person.displayName}
      </Text>
      <X size={16} color={colors.textSecondary} />
    </Tappable>
  );
}

export function InviteesField({ form, communityId }: InviteesFieldProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'invitees' });
  const invitees = field.value;
  const [isPicking, setIsPicking] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function confirm(people: Person[]): void {
    field.onChange(people);
    setIsPicking(false);
  }

  const chips = invitees.map((person) => (
    <InviteeChip
      key={person.id}
      person={person}
      onRemove={() => field.onChange(invitees.filter(({ id }) => id !== person.id))}
    />
  ));

  return (
    <VStack>
      <LinkRow
        icon={UserPlus}
        title={t('crew.invite')}
        detail={t('hangForm.inviteHint')}
        onPress={openPicker}
      />
      {(invitees.length > 0 || fieldState.invalid) && (
        <VStack style={styles.chosen}>
          <Field error={fieldState.error?.message}>
            <HStack wrap>{chips}</HStack>
          </Field>
        </VStack>
      )}
      {isPicking && (
        <InvitePicker
          communityId={communityId}
          initiallyChosen={invitees}
          onConfirm={confirm}
          onClose={() => setIsPicking(false)}
        />
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  chosen: { paddingBottom: space.md },
  chip: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 6,
    paddingRight: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.subtle,
  },
});
