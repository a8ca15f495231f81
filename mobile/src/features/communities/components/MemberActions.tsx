import type { ManagedMember } from '@stoopside/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { VStack, LinkRow, Sheet } from '../../../components/ui';
import { useStack } from '../../../core/routes';
import { isMe } from '../../../core/signIn';
import { t } from '../../../i18n';
import { useAsk } from '../../../services';
import { useRemoveMember, useSetRole } from '../hooks/useCommunityActions';

interface MemberActionsProps {
  communityId: string;
  member: ManagedMember;
  onClose: () => void;
}

export function MemberActions({ communityId, member, onClose }: MemberActionsProps): ReactElement {
  const stack = useStack();
  const ask = useAsk();
  const setRole = useSetRole(communityId, member.id);
  const remove = useRemoveMember(communityId, member.id);
  const name = member.displayName;
  const isAdmin = member.role === 'admin';

  function stepDown(): void {
    setRole.mutate('member', {
      onSuccess: () => stack.navigate('Community', { communityId }, { pop: true }),
    });
  }

  if (isMe(member.id)) {
    return (
      <Sheet title={name} onClose={onClose}>
        <LinkRow
          icon={ShieldOff}
          title={t('admin.stepDown')}
          busy={setRole.isPending}
          onPress={() => ask('stepDown', { onYes: stepDown })}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={name} onClose={onClose}>
      <VStack>
        {member.leftAt === null && (
          <LinkRow
            icon={isAdmin ? ShieldOff : ShieldCheck}
            title={isAdmin ? t('admin.demote') : t('admin.promote')}
            busy={setRole.isPending}
            onPress={() => setRole.mutate(isAdmin ? 'member' : 'admin', { onSuccess: onClose })}
          />
        )}
        <LinkRow
          destructive
          icon={UserMinus}
          title={t('admin.removeMember')}
          busy={remove.isPending}
          onPress={() =>
            ask('removeMember', {
              name,
              onYes: () => remove.mutate(undefined, { onSuccess: onClose }),
            })
          }
        />
      </VStack>
    </Sheet>
  );
}
