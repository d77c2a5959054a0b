/** The API serves the web build, so they share an origin. */
export const API_ADDRESS: string | null = location.origin;
