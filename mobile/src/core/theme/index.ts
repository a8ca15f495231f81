export { colors, tones, type Tone } from './colors';
export { radius, shadows, space, TOUCH_TARGET, typography } from './metrics';
export { hangLooks, placeLooks, toneForId, type Look } from './subjects';
