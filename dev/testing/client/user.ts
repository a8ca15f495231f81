/** One signed-in person, who does things through the public API as a phone would. */
import type * as Api from '@stoopside/contract';
import { fileForm, HttpClient, type Query } from './http';
import { SocketClient } from './socket';

type Body = Record<string, unknown>;

export class TestUser extends HttpClient {
  constructor(
    url: string,
    override readonly token: string,
    readonly id: string,
    readonly name: string,
    readonly email: string,
  ) {
    super(url, token);
  }

  /** The same person, talking to another server process or through a proxy. */
  at(url: string): TestUser {
    return new TestUser(url, this.token, this.id, this.name, this.email);
  }

  connect(): Promise<SocketClient> {
    return SocketClient.connect(this.url, this.token);
  }

  /** The items of a list's first page. */
  async list<Item>(path: string, query?: Query): Promise<Item[]> {
    return (await this.get<Api.Page<Item>>(path, query)).items;
  }

  getProfile(userId: string): Promise<Api.Profile> {
    return this.get(`/users/${userId}`);
  }

  changeAccount(changes: Body): Promise<Api.Account> {
    return this.call('PATCH', '/me', changes);
  }

  deleteAccount(): Promise<void> {
    return this.call('DELETE', '/me');
  }

  getCommunity(id: string): Promise<Api.Community> {
    return this.get(`/communities/${id}`);
  }

  joinCommunity(id: string, how: Body = { via: 'map' }): Promise<Api.Community> {
    return this.call('POST', `/communities/${id}/join`, how);
  }

  leaveCommunity(id: string): Promise<void> {
    return this.call('POST', `/communities/${id}/leave`);
  }

  setRole(communityId: string, userId: string, role: Api.Role): Promise<Api.Member> {
    return this.call('PATCH', `/communities/${communityId}/members/${userId}`, { role });
  }

  removeMember(communityId: string, userId: string): Promise<void> {
    return this.call('DELETE', `/communities/${communityId}/members/${userId}`);
  }

  createInvite(communityId: string, limits: Body = {}): Promise<Api.Invite> {
    return this.call('POST', `/communities/${communityId}/invites`, limits);
  }

  redeemInvite(code: string): Promise<Api.Community> {
    return this.call('POST', '/invites/redeem', { code });
  }

  getHang(id: string, position?: Api.Position): Promise<Api.Hang> {
    return this.get(`/hangs/${id}`, { lat: position?.lat, lng: position?.lng });
  }

  editHang(id: string, changes: Body): Promise<Api.Hang> {
    return this.call('PATCH', `/hangs/${id}`, changes);
  }

  closeHang(id: string): Promise<Api.Hang> {
    return this.call('POST', `/hangs/${id}/close`);
  }

  reopenHang(id: string): Promise<Api.Hang> {
    return this.call('POST', `/hangs/${id}/reopen`);
  }

  cancelHang(id: string, cancellation: Body = {}): Promise<Api.Hang> {
    return this.call('POST', `/hangs/${id}/cancel`, cancellation);
  }

  tellGuests(id: string, text: string, clientId?: string): Promise<Api.Hang> {
    return this.call('POST', `/hangs/${id}/announcements`, { text, clientId });
  }

  confirmComing(id: string): Promise<Api.Hang> {
    return this.call('POST', `/hangs/${id}/confirm`);
  }

  startWeekly(id: string): Promise<Api.Hang> {
    return this.call('PUT', `/hangs/${id}/weekly`);
  }

  stopWeekly(id: string): Promise<Api.Hang> {
    return this.call('DELETE', `/hangs/${id}/weekly`);
  }

  setAvailability(id: string, times: string[]): Promise<Api.Hang> {
    return this.call('PUT', `/hangs/${id}/availability`, { times });
  }

  pickTime(id: string, startsAt: string): Promise<Api.Hang> {
    return this.call('POST', `/hangs/${id}/time`, { startsAt });
  }

  askToJoin(id: string, ask: Api.AskInput = {}): Promise<Api.Hang> {
    return this.call('POST', `/hangs/${id}/requests`, ask);
  }

  leaveHang(id: string): Promise<Api.Hang> {
    return this.call('POST', `/hangs/${id}/leave`);
  }

  decide(id: string, userId: string, decision: Api.HostDecision): Promise<Api.Hang> {
    return this.call('POST', `/hangs/${id}/participants/${userId}/${decision}`);
  }

  inviteToHang(id: string, userIds: string[]): Promise<Api.Hang> {
    return this.call('POST', `/hangs/${id}/invitations`, { userIds });
  }

  acceptInvitation(id: string): Promise<Api.Hang> {
    return this.call('POST', `/hangs/${id}/accept`);
  }

  setArrival(id: string, arrival: Api.Arrival | null): Promise<Api.Hang> {
    return this.call('PUT', `/hangs/${id}/arrival`, { arrival });
  }

  openGroupChat(id: string): Promise<Api.Hang & { chatId: string }> {
    return this.call('POST', `/hangs/${id}/chat`);
  }

  addToCrew(userId: string): Promise<void> {
    return this.call('PUT', `/crew/${userId}`);
  }

  block(userId: string): Promise<void> {
    return this.call('PUT', `/blocks/${userId}`);
  }

  unblock(userId: string): Promise<void> {
    return this.call('DELETE', `/blocks/${userId}`);
  }

  report(report: Body): Promise<Api.ReportReceipt> {
    return this.call('POST', '/reports', { reason: 'spam', ...report });
  }

  openDirectChat(userId: string): Promise<Api.Chat> {
    return this.call('POST', '/chats/direct', { userId });
  }

  listMessages(chatId: string, query?: Query): Promise<Api.Message[]> {
    return this.list(`/chats/${chatId}/messages`, query);
  }

  upload(name: string, content: Uint8Array): Promise<Api.Attachment> {
    return this.call('POST', '/files', fileForm(name, content));
  }

  /** Sends one message over a connection of its own, and throws if it is refused. */
  async say(chatId: string, content: string | Api.Attachment): Promise<Api.Message> {
    const socket = await this.connect();
    const ack = await socket.send(
      typeof content === 'string' ? { chatId, text: content } : { chatId, attachment: content },
    );
    socket.close();
    if (!ack.ok) throw new Error(ack.error.message);
    return ack.message;
  }
}
