/** In Prospect Heights, Brooklyn. */
export const MAPLE_COURT_POSITION = { lat: 40.6782, lng: -73.9688 };
