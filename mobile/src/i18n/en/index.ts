import { auth, deletion, privacy, profile, settings } from './account';
import { chat, files } from './chat';
import { common, location, tabs, time, units } from './common';
import { admin, communities, communityForm, invites, map } from './communities';
import { device } from './device';
import { board, hangForm, hangs, hosting } from './hangs';
import { crew, safety, updates } from './people';
import { questions } from './questions';
import { standing } from './standing';

export const en = {
  admin,
  auth,
  board,
  chat,
  common,
  communities,
  communityForm,
  crew,
  deletion,
  device,
  files,
  hangForm,
  hangs,
  hosting,
  invites,
  location,
  map,
  privacy,
  profile,
  questions,
  safety,
  settings,
  standing,
  tabs,
  time,
  units,
  updates,
} as const;
