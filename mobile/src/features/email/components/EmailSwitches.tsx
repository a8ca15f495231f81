/** A switch for each kind of e-mail that an unsubscribe link can stop. */
import type { ReactElement } from 'react';
import { Group, NotLoaded, Section, SwitchRow } from '../../../components/ui';
import { t } from '../../../i18n';
import { NewHangsSwitch, useMyCommunities } from '../../communities';
import { useChangeEmailSettings, useEmailSettings } from '../hooks/useEmailSettings';

const KINDS = ['updates', 'chats'] as const;

function KindSwitches(): ReactElement {
  const settings = useEmailSettings();
  const changing = useChangeEmailSettings();
  if (!settings.data) return <NotLoaded inline source={settings} />;

  const shown = { ...settings.data, ...(changing.isPending && changing.variables) };
  return (
    <Group>
      {KINDS.map((kind) => (
        <SwitchRow
          key={kind}
          title={t(`email.${kind}`)}
          detail={t(`email.${kind}Hint`)}
          value={shown[kind]}
          disabled={changing.isPending}
          onChange={(isOn) => changing.mutate({ [kind]: isOn })}
        />
      ))}
    </Group>
  );
}

export function EmailSwitches(): ReactElement {
  const communities = useMyCommunities().data ?? [];
  return (
    <>
      <Section capitals title={t('email.title')}>
        <KindSwitches />
      </Section>
      {communities.length > 0 && (
        <Section capitals title={t('email.newHangs')}>
          <Group>
            {communities.map((community) => (
              <NewHangsSwitch key={community.id} community={community} title={community.name} />
            ))}
          </Group>
        </Section>
      )}
    </>
  );
}
