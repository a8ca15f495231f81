/** The icon and colour by which each kind of hang and place is known throughout the app. */
import type { HangType, PlaceType } from '@stoopside/contract';
import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building-complex';
import Coffee from 'lucide-react-native/icons/coffee';
import Dices from 'lucide-react-native/icons/dices';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Laptop from 'lucide-react-native/icons/laptop';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Wine from 'lucide-react-native/icons/wine';
import type { Tone } from './colors';

export interface TintedIcon {
  icon: LucideIcon;
  tone: Tone;
}

const HANG_ICONS: Record<HangType, TintedIcon> = {
  coffee: { icon: Coffee, tone: 'orange' },
  drinks: { icon: Wine, tone: 'rose' },
  walk: { icon: Footprints, tone: 'green' },
  game: { icon: Dices, tone: 'violet' },
  other: { icon: Sparkles, tone: 'blue' },
};

const PLACE_ICONS: Record<PlaceType, TintedIcon> = {
  apartment: { icon: Building, tone: 'orange' },
  coworking: { icon: Laptop, tone: 'violet' },
  office: { icon: Briefcase, tone: 'blue' },
  gym: { icon: Dumbbell, tone: 'green' },
};

/** A newer server may send a type that this app does not know. */
export function hangIcon(type: HangType): TintedIcon {
  return HANG_ICONS[type] ?? HANG_ICONS.other;
}

/** A newer server may send a type that this app does not know. */
export function placeIcon(type: PlaceType): TintedIcon {
  return PLACE_ICONS[type] ?? { icon: Building, tone: 'neutral' };
}

const PERSON_TONES: Tone[] = ['orange', 'rose', 'green', 'violet', 'blue'];

/** Gives a person the same colour on every screen and phone. */
export function toneForId(id: string): Tone {
  return PERSON_TONES[parseInt(id.slice(0, 4), 16) % PERSON_TONES.length] ?? 'orange';
}
