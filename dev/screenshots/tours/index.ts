import type { Neighbourhood } from '../../server/sample/neighbourhood';
import type { Stage } from '../visitor';
import { tourAccount } from './account';
import { tourChats } from './chats';
import { tourCommunities } from './communities';
import { tourCrew } from './crew';
import { tourFiles } from './files';
import { tourHangs } from './hangs';
import { tourPlanning } from './hangsPlanning';
import { tourLongText } from './longText';
import { tourNewcomer } from './newcomer';
import { tourNews } from './news';

export const TOURS: Record<string, (stage: Stage, neighbourhood: Neighbourhood) => Promise<void>> =
  {
    newcomer: tourNewcomer,
    hangs: tourHangs,
    planning: tourPlanning,
    chats: tourChats,
    files: tourFiles,
    news: tourNews,
    crew: tourCrew,
    communities: tourCommunities,
    account: tourAccount,
    'long-text': tourLongText,
  };
