import type { Hang as HangReply } from '@stoopside/contract';
import type { Context } from '../../../context';
import { assertMay, assertMayRemoveDocument } from '../../../policies/hangActions';
import { attachDocuments, removeDocument } from '../../files/hangDocuments';
import type { HangLookup } from '../queries/visibleHangs';
import { changeHang } from './changeHang';
import { SEATED_OR_INVITED } from './liveEvents';

export function addHangDocument(
  context: Context,
  lookup: HangLookup,
  key: string,
): Promise<HangReply> {
  return changeHang(context, lookup, async (hang, facts) => {
    assertMay('edit', facts);
    await attachDocuments(context, hang, [key]);
    return SEATED_OR_INVITED;
  });
}

export function removeHangDocument(
  context: Context,
  lookup: HangLookup,
  key: string,
): Promise<HangReply> {
  return changeHang(context, lookup, async (hang, facts) => {
    assertMayRemoveDocument(facts);
    await removeDocument(context, hang, key);
    return SEATED_OR_INVITED;
  });
}
