/** Everything that the user has done in chats and the server does not have yet. */
import { useDrafts } from './drafts';
import { useOutbox } from './outbox';
import { useReadMarks } from './readMarks';

export async function restoreUnsentWork(): Promise<void> {
  await useOutbox.persist.rehydrate();
  await useDrafts.persist.rehydrate();
  await useReadMarks.persist.rehydrate();
}

export function clearUnsentWork(): void {
  useOutbox.setState({ unsent: [] });
  useDrafts.setState({}, true);
  useReadMarks.setState({}, true);
}
