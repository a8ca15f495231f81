import { AccountApi } from './account';
import { AppApi } from './app';
import { ChatsApi } from './chats';
import { CommunitiesApi } from './communities';
import { FilesApi } from './files';
import { HangsApi } from './hangs';
import type { Http } from './http';
import { PeopleApi } from './people';
import { PresenceApi } from './presence';
import { SafetyApi } from './safety';
import { UpdatesApi } from './updates';

export interface Api {
  account: AccountApi;
  app: AppApi;
  chats: ChatsApi;
  communities: CommunitiesApi;
  files: FilesApi;
  hangs: HangsApi;
  people: PeopleApi;
  presence: PresenceApi;
  safety: SafetyApi;
  updates: UpdatesApi;
}

export function createApi(http: Http): Api {
  return {
    account: new AccountApi(http),
    app: new AppApi(http),
    chats: new ChatsApi(http),
    communities: new CommunitiesApi(http),
    files: new FilesApi(http),
    hangs: new HangsApi(http),
    people: new PeopleApi(http),
    presence: new PresenceApi(http),
    safety: new SafetyApi(http),
    updates: new UpdatesApi(http),
  };
}
