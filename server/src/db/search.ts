import { foldForSearch } from '@stoopside/contract';

/** A LIKE pattern that finds the typed text anywhere in a column filled by `foldForSearch`. */
export function searchPattern(typed: string | null | undefined): string {
  const escaped = foldForSearch(typed ?? '').replace(/[\\%_]/g, '\\$&');
  return `%${escaped}%`;
}
