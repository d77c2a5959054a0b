/** The app's own API, without a closing slash, or null in a phone build that was given none. */
export const API_ADDRESS: string | null = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') || null;
