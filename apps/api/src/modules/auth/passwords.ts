import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

/** With the two below, one of OWASP's settings for scrypt: 32 MB a hash. */
export const PASSWORD_COST = 15;
const BLOCK_SIZE = 8;
const PARALLELISM = 3;
const SALT_BYTES = 16;
const HASH_BYTES = 32;

function derive(password: string, salt: Buffer, cost: number): Promise<Buffer> {
  const N = 2 ** cost;
  const options = { N, r: BLOCK_SIZE, p: PARALLELISM, maxmem: 256 * N * BLOCK_SIZE };
  return new Promise((resolve, reject) => {
    // Keyboards differ in how they compose é or ǚ, and a Chinese one may type full-width letters.
    scrypt(password.normalize('NFKC'), salt, HASH_BYTES, options, (error, hash) =>
      error ? reject(error) : resolve(hash),
    );
  });
}

/** The result names its cost, so the cost can be raised without locking anyone out. */
export async function hashPassword(password: string, cost: number): Promise<string> {
  const salt = randomBytes(SALT_BYTES);
  const hash = await derive(password, salt, cost);
  return ['scrypt', cost, salt.toString('base64url'), hash.toString('base64url')].join('$');
}

export async function isPassword(password: string, stored: string): Promise<boolean> {
  const [, cost, salt, hash] = stored.split('$');
  const derived = await derive(password, Buffer.from(salt, 'base64url'), Number(cost));
  return timingSafeEqual(derived, Buffer.from(hash, 'base64url'));
}

/** Takes as long where nothing is stored, so that the time of a refusal tells no one which emails exist. */
export async function matches(secret: string, stored: string | undefined, cost: number): Promise<boolean> {
  if (stored !== undefined) return isPassword(secret, stored);
  await hashPassword(secret, cost);
  return false;
}
