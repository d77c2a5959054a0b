import { heldTokensSchema, type HeldTokens, type Kept } from '@mandarin/study/sync';
import * as z from 'zod/mini';
import { deviceValue } from './storage/device-value';

/** A browser has no keychain. Its storage is private to this origin, whose pages run no script but the app's. */
export const tokenVault: Kept<HeldTokens> = deviceValue('tokens', z.nullable(heldTokensSchema), null);
