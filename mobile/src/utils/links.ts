import { LinkifyIt } from 'linkify-it';

// Leaves http, https and e-mail addresses.
const linkify = new LinkifyIt({ fuzzyLink: false }).add('ftp:', null).add('//', null);

export interface TextPart {
  text: string;
  url?: string;
}

/** Cuts text at its links. Joined again, the parts are the text as it was written. */
export function splitAtLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let position = 0;
  for (const { index, lastIndex, raw, schema, url } of linkify.match(text) ?? []) {
    parts.push({ text: text.slice(position, index) });
    // Keyboards capitalise "Https:", which Android cannot open. `schema` is in lower case.
    parts.push({ text: raw, url: schema + url.slice(schema.length) });
    position = lastIndex;
  }
  parts.push({ text: text.slice(position) });
  return parts.filter((part) => part.text !== '');
}
