import { findAppLink } from '@stoopside/contract';

/** The screens that an e-mail's links open, in its order. */
export function linksIn(mail: { text?: string }) {
  const urls = mail.text?.match(/^https?:\/\/\S+$/gm) ?? [];
  return urls.flatMap((url) => findAppLink(url) ?? []);
}
