import type { HangSummary, Position } from '@stoopside/contract';
import type { QueryClient } from '@tanstack/react-query';
import { findInLists, keys } from '../../services';
import { lastPosition, refreshPosition } from '../location';

export function findNearbyCard(queryClient: QueryClient, hangId: string): HangSummary | undefined {
  return findInLists<HangSummary>(queryClient, keys.nearbyBoards, ({ id }) => id === hangId);
}

/**
 * The position that lets an outsider see a hang. Nearby's cards are stored and the position is
 * not, so just after a launch a card can be tapped before the phone knows where it is.
 */
export async function positionForVisit(
  queryClient: QueryClient,
  hangId: string,
): Promise<Position | undefined> {
  const known = lastPosition();
  const isOutsider = findNearbyCard(queryClient, hangId)?.myState === null;
  if (known || !isOutsider) return known;
  // Without a reading, the server may still know them from an invitation.
  return refreshPosition().catch(() => undefined);
}
