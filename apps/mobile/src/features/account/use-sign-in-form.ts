import { signInSchema, signUpSchema, type Credentials, type HeldSignIn, type WayIn } from '@mandarin/study/sync';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { enterAccount } from './actions';

const SCHEMAS = { 'sign-in': signInSchema, 'sign-up': signUpSchema };

/** The fields are checked by the server's own schemas, from the first try to send them. */
export function useSignInForm(knownEmail: string) {
  const [way, setWay] = useState<WayIn>('sign-in');
  const [typed, setTyped] = useState<Credentials>({ email: knownEmail, password: '' });
  const [wasTried, setWasTried] = useState(false);
  const [held, setHeld] = useState<HeldSignIn | null>(null);
  // A finished mutation holds its variables, which here include the password.
  const entering = useMutation({
    mutationFn: (credentials: Credentials) => enterAccount(way, credentials),
    onSuccess: setHeld,
    gcTime: 0,
  });
  const parsed = SCHEMAS[way].safeParse(typed);
  const clearFailure = () => entering.isError && entering.reset();

  return {
    way,
    typed,
    held,
    isBusy: entering.isPending,
    failure: entering.error,
    isRefused: (field: keyof Credentials) =>
      wasTried && Boolean(parsed.error?.issues.some(({ path }) => path[0] === field)),
    chooseWay(chosen: WayIn) {
      setWay(chosen);
      setWasTried(false);
      clearFailure();
    },
    type(change: Partial<Credentials>) {
      setTyped((before) => ({ ...before, ...change }));
      clearFailure();
    },
    submit() {
      setWasTried(true);
      if (parsed.success && !entering.isPending) entering.mutate(parsed.data);
    },
    declineHeld() {
      held?.cancel();
      setHeld(null);
    },
  };
}
