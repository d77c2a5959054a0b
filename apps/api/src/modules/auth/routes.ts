import {
  changePasswordSchema,
  forgotPasswordSchema,
  refreshSchema,
  resetPasswordSchema,
  signInSchema,
  signUpSchema,
} from '@mandarin/study/sync';
import { Hono, type Context } from 'hono';
import { limitBody, readBody } from '../../common/json-body';
import type { ServicesSource } from '../../common/services';
import { changePassword, mailResetCode, resetPassword } from './new-password';
import { refresh, signIn, signOut, signUp } from './service';
import { signedIn } from './signed-in';

const BODY_LIMIT_BYTES = 4096;

/** The network address that a request's attempts are counted against. */
export type AddressOf = (context: Context) => string;

export const authRoutes = (source: ServicesSource, addressOf: AddressOf) =>
  new Hono()
    .basePath('/auth')
    .use(limitBody(BODY_LIMIT_BYTES))
    .post('/sign-up', async (context) => {
      const credentials = await readBody(context, signUpSchema);
      return context.json(await signUp(await source(), credentials, addressOf(context)), 201);
    })
    .post('/sign-in', async (context) => {
      const credentials = await readBody(context, signInSchema);
      return context.json(await signIn(await source(), credentials, addressOf(context)));
    })
    .post('/refresh', async (context) => {
      const request = await readBody(context, refreshSchema);
      return context.json(await refresh(await source(), request));
    })
    .post('/change-password', signedIn(source), async (context) => {
      const change = await readBody(context, changePasswordSchema);
      await changePassword(context.var.services, context.var.caller, change, addressOf(context));
      return context.json({ changed: true });
    })
    .post('/forgot-password', async (context) => {
      const { email } = await readBody(context, forgotPasswordSchema);
      return context.json(await mailResetCode(await source(), email, addressOf(context)), 202);
    })
    .post('/reset-password', async (context) => {
      const reset = await readBody(context, resetPasswordSchema);
      return context.json(await resetPassword(await source(), reset, addressOf(context)));
    })
    .post('/sign-out', signedIn(source), async (context) => {
      await signOut(context.var.services, context.var.caller);
      return context.body(null, 204);
    });
