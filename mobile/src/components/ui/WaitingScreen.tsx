import type { ReactElement } from 'react';
import type { Loadable } from '../../core/loadable';
import { NotLoaded } from './NotLoaded';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** Stands in for a screen whose subject has not loaded, or cannot be shown. */
export function WaitingScreen({
  title,
  source,
}: {
  title?: string;
  source: Loadable<unknown>;
}): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <NotLoaded source={source} />
    </Screen>
  );
}
