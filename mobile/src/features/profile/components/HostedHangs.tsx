import type { ReactElement } from 'react';
import { Button, Section } from '../../../components/ui';
import { t } from '../../../i18n';
import { useNow, useShowMore } from '../../../services';
import { HangCard } from '../../hangs';
import { useHangsHostedBy } from '../hooks/usePerson';

export function HostedHangs({ userId }: { userId: string }): ReactElement | null {
  const now = useNow();
  const hangs = useHangsHostedBy(userId);
  const { shown, hasMore, showMore } = useShowMore(hangs);

  if (shown.length === 0) return null;
  return (
    <Section title={t('profile.hosting')}>
      {shown.map((hang) => (
        <HangCard key={hang.id} hang={hang} now={now} />
      ))}
      {hasMore && (
        <Button
          small
          variant="link"
          label={t('common.showMore')}
          busy={hangs.isLoadingMore}
          onPress={showMore}
        />
      )}
    </Section>
  );
}
