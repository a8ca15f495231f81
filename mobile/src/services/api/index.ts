import { AccountApi } from './account';
import { ChatsApi } from './chats';
import { CommunitiesApi } from './communities';
import { HangsApi } from './hangs';
import { Http } from './http';
import { PeopleApi } from './people';
import { SafetyApi } from './safety';

export interface Api {
  account: AccountApi;
  chats: ChatsApi;
  communities: CommunitiesApi;
  hangs: HangsApi;
  people: PeopleApi;
  safety: SafetyApi;
}

export function createApi(apiUrl: string): Api {
  const http = new Http(apiUrl);
  return {
    account: new AccountApi(http),
    chats: new ChatsApi(http),
    communities: new CommunitiesApi(http),
    hangs: new HangsApi(http),
    people: new PeopleApi(http),
    safety: new SafetyApi(http),
  };
}
