import { device } from './device';

export const en = { device } as const;
