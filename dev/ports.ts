/** Set PORT to move all four, for a second checkout beside the first. */
export const API_PORT = Number(process.env.PORT ?? 3000);
export const BRIDGE_PORT = API_PORT + 1;
export const METRO_PORT = process.env.PORT ? API_PORT + 2 : 8081;
export const PREVIEW_PORT = METRO_PORT + 1;
