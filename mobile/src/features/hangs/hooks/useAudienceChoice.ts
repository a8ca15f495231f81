import type { Community } from '@stoopside/contract';
import { useController } from 'react-hook-form';
import { useServices } from '../../../services';
import { defaultAudience, nearbyQuestion, shouldAskAboutNearby, type Audience } from '../audience';
import type { HangForm } from './useHangForm';

interface AudienceChoice {
  /** The host's choice, or until they make one, the community's default. */
  value: Audience;
  choose: (audience: Audience) => void;
  /** The audience to post with. A host's first hang in a home asks them about Nearby. */
  confirm: () => Promise<Audience>;
}

export function useAudienceChoice(
  form: HangForm,
  community: Community | undefined,
): AudienceChoice {
  const { dialogs } = useServices().device;
  const { field } = useController({ control: form.control, name: 'audience' });
  const value = field.value ?? defaultAudience(community);

  function choose(audience: Audience): void {
    // Only a private hang can offer several times.
    if (audience !== 'invited') form.setValue('timeOptions', null);
    field.onChange(audience);
    form.clearErrors('invitees');
  }

  async function confirm(): Promise<Audience> {
    if (field.value !== null || !shouldAskAboutNearby(community)) return value;
    const answer = (await dialogs.confirm(nearbyQuestion())) ? 'nearby' : 'community';
    choose(answer);
    return answer;
  }

  return { value, choose, confirm };
}
