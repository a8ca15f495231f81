/**
 * FlashList finds where its rows begin by measuring an empty view. A phone ignores transforms there.
 * A browser includes the chat's inversion, so the list would go blank as it is scrolled back.
 */
import { t } from '../../mobile/src/i18n';

Object.assign(HTMLDivElement.prototype, {
  getBoundingClientRect(this: HTMLDivElement): DOMRect {
    const box = Element.prototype.getBoundingClientRect.call(this);
    const list = this.parentElement?.parentElement;
    if (box.height > 0 || list?.ariaLabel !== t('chat.messages')) return box;

    const top = list.getBoundingClientRect().top + this.offsetTop - list.scrollTop;
    return new DOMRect(box.left, top, box.width, 0);
  },
});
