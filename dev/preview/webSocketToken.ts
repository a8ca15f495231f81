/** Browsers drop a WebSocket's headers, so the token goes in its address, and the bridge moves it back. */
import { currentToken } from '../../mobile/src/core/signIn';

window.WebSocket = class extends WebSocket {
  constructor(address: string | URL, protocols?: string | string[]) {
    const url = new URL(address);
    if (url.pathname.startsWith('/socket.io')) url.searchParams.set('token', currentToken() ?? '');
    super(url, protocols);
  }
};
