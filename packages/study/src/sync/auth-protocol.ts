import * as z from 'zod/mini';

export const PASSWORD_LENGTH = { min: 8, max: 200 } as const;
export const RESET_CODE = { digits: 12, minutes: 60 } as const;
const EMAIL_MAX_LENGTH = 254;

const BAD_EMAIL = 'Enter an email address, such as name@example.com.';
const BAD_PASSWORD = `Choose a password of ${PASSWORD_LENGTH.min} to ${PASSWORD_LENGTH.max} characters.`;
const NO_PASSWORD = 'Enter your password.';
const BAD_CODE = `Enter the ${RESET_CODE.digits} digits of your code.`;

/** A Chinese keyboard may type full-width letters, digits and signs. */
const typed = (message: string) => z.string(message).check(z.normalize('NFKC'), z.trim());

export const emailSchema = z.pipe(
  typed(BAD_EMAIL).check(z.toLowerCase(), z.maxLength(EMAIL_MAX_LENGTH, BAD_EMAIL)),
  z.email(BAD_EMAIL),
);

const password = (minLength: number, message: string) =>
  z.string(message).check(z.minLength(minLength, message), z.maxLength(PASSWORD_LENGTH.max, message));

const newPassword = password(PASSWORD_LENGTH.min, BAD_PASSWORD);
/** A wrong password is only wrong, whatever the rules for new ones are. */
const knownPassword = password(1, NO_PASSWORD);

const resetCode = typed(BAD_CODE).check(
  z.overwrite((text) => text.replace(/[\s-]/g, '')),
  z.regex(new RegExp(`^\\d{${RESET_CODE.digits}}$`), BAD_CODE),
);

export const signUpSchema = z.object({ email: emailSchema, password: newPassword });

export const signInSchema = z.object({ email: emailSchema, password: knownPassword });

export const changePasswordSchema = z.object({ currentPassword: knownPassword, password: newPassword });

export const passwordChangedSchema = z.object({ changed: z.literal(true) });

export const forgotPasswordSchema = z.object({ email: emailSchema });

/** How a reset code comes from this server. The reply is the same whether or not the email has an account. */
export const codeDeliverySchema = z.object({ delivery: z.enum(['mail', 'operator']) });

export const resetPasswordSchema = z.object({ email: emailSchema, code: resetCode, password: newPassword });

export const refreshSchema = z.object({
  refreshToken: z.string().check(z.minLength(1), z.maxLength(200)),
  accountId: z.optional(z.uuid()),
});

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

export const signedInSchema = z.extend(tokensSchema, { account: z.object({ id: z.string(), email: z.string() }) });

/** The refusal of a refresh for an account that has been deleted. */
export const ACCOUNT_GONE = 'account-gone';

export type Credentials = z.infer<typeof signInSchema>;
export type PasswordChange = z.infer<typeof changePasswordSchema>;
export type PasswordReset = z.infer<typeof resetPasswordSchema>;
export type CodeDelivery = z.infer<typeof codeDeliverySchema>;
export type RefreshRequest = z.infer<typeof refreshSchema>;
export type Tokens = z.infer<typeof tokensSchema>;
export type SignedIn = z.infer<typeof signedInSchema>;
