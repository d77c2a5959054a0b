import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type * as z from 'zod/mini';

/** A form whose fields are checked by the server's own schema, from the first try to send them. */
export function useCheckedForm<Fields extends Record<string, string>, Body, Result>(
  initial: Fields,
  schema: z.ZodMiniType<Body>,
  send: (body: Body) => Promise<Result>,
) {
  const [typed, setTyped] = useState(initial);
  const [wasTried, setWasTried] = useState(false);
  // A finished mutation holds its variables, which here include a password.
  const sending = useMutation({ mutationFn: send, gcTime: 0 });
  const parsed = schema.safeParse(typed);

  /** The props of that field's input. */
  const field = (name: keyof Fields) => ({
    value: typed[name],
    isRefused: wasTried && Boolean(parsed.error?.issues.some(({ path }) => path[0] === name)),
    onChangeText(text: string) {
      setTyped((before) => ({ ...before, [name]: text }));
      if (sending.isError) sending.reset();
    },
  });

  return {
    typed,
    field,
    result: sending.data,
    isBusy: sending.isPending,
    failure: sending.error,
    submit() {
      setWasTried(true);
      if (parsed.success && !sending.isPending) sending.mutate(parsed.data);
    },
    /** Forgets the last try, and keeps what was typed. */
    startOver() {
      setWasTried(false);
      sending.reset();
    },
  };
}
