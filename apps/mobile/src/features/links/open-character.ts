import { router } from 'expo-router';
import { routes } from '@/lib/routes';

export const openCharacter = (glyph: string): void => router.push(routes.character(glyph));
