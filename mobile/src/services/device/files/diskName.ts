const MAX_NAME_BYTES = 255;
/** Path separators, control characters and halves of a broken character. */
const UNFIT_FOR_DISK = /[/\\\p{Cc}\p{Cs}]/gu;
const EXTENSION = /\.[a-z]{3,4}$/i;

/**
 * The nearest name that a phone's file system accepts. Viewers and share sheets show a file's
 * name on disk, and iOS picks the viewer by its extension.
 */
export function toDiskName(name: string): string {
  const fit = name.trim().replace(UNFIT_FOR_DISK, '_');
  const extension = EXTENSION.exec(fit)?.[0] ?? '';
  // A leading dot would hide the file wherever it is shared to.
  const stem = fit.replace(EXTENSION, '').replace(/^\.+/, '') || '_';
  return cutToBytes(stem, MAX_NAME_BYTES - extension.length) + extension;
}

function cutToBytes(text: string, maxBytes: number): string {
  const encoder = new TextEncoder();
  let kept = '';
  let bytes = 0;
  for (const character of text) {
    bytes += encoder.encode(character).length;
    if (bytes > maxBytes) break;
    kept += character;
  }
  return kept;
}
