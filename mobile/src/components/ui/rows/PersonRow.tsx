import type { Person } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { useStack, type ReportLocation } from '../../../core/routes';
import { isMe } from '../../../core/signIn';
import { t } from '../../../i18n';
import { Avatar } from '../Avatar';
import { Row, type RowProps } from './Row';

interface PersonRowProps extends Omit<RowProps, 'title' | 'leading' | 'onPress'> {
  person: Person;
  metIn?: ReportLocation;
}

/** A name and avatar, which open the person's profile. */
export function PersonRow({ person, metIn, ...rest }: PersonRowProps): ReactElement {
  const stack = useStack();
  const name = person.displayName;
  return (
    <Row
      title={isMe(person.id) ? t('common.nameYou', { name }) : name}
      leading={<Avatar person={person} />}
      onPress={() => stack.navigate('Person', { userId: person.id, ...metIn })}
      {...rest}
    />
  );
}
