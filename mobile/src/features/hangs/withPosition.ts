import type { Position } from '@stoopside/contract';
import { hasCode } from '../../core/errors';
import { readLocationAccess } from '../../services/device/location';
import { lastPosition, refreshPosition } from '../location';

async function findPosition(): Promise<Position | undefined> {
  if ((await readLocationAccess()) !== 'granted') return undefined;
  return refreshPosition().catch(() => undefined);
}

/**
 * An outsider needs a position to see a hang, and just after a launch the phone has none. Members
 * should not wait for one, so it is read only if the server does not find the hang without it.
 */
export async function withPosition<Reply>(
  request: (position: Position | undefined) => Promise<Reply>,
): Promise<Reply> {
  const known = lastPosition();
  try {
    return await request(known);
  } catch (error) {
    const found = !known && hasCode(error, 'not_found') && (await findPosition());
    if (!found) throw error;
    return request(found);
  }
}
