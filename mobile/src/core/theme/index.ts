export { colors, tones, type Tone } from './colors';
export { radius, shadows, space, TOUCH_TARGET, typography } from './metrics';
export { hangIcon, placeIcon, toneForId, type TintedIcon } from './subjects';
