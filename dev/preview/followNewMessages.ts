/**
 * When a message arrives, FlashList scrolls the chat to hold it still. A phone then scrolls on to the
 * new message (`autoscrollToTopThreshold`). react-native-web has no such step, so this adds it.
 */
import { t } from '../../mobile/src/i18n';

const NEAR_NEWEST = 120;
/** FlashList ignores scroll events for 100 ms after its own, and would draw the wrong rows. */
const DELAY_MS = 150;

let timer: number | undefined;

function scrollToNewestSoon(list: Element): void {
  clearTimeout(timer);
  timer = window.setTimeout(() => {
    timer = undefined;
    list.scrollTop = 0;
    // The list may have got there while FlashList was not listening.
    list.dispatchEvent(new Event('scroll'));
  }, DELAY_MS);
}

Object.assign(Element.prototype, {
  scroll(this: Element, options: ScrollToOptions): void {
    const holdsChatStill = this.ariaLabel === t('chat.messages') && options.behavior === 'auto';
    const isAtNewest = this.scrollTop <= NEAR_NEWEST || timer !== undefined;
    if (holdsChatStill && isAtNewest) scrollToNewestSoon(this);
    // react-native-web replaces the `scrollTo` of each list with one that calls `scroll`.
    Element.prototype.scrollTo.bind(this)(options);
  },
});
