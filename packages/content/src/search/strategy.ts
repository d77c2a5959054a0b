import type { GroupOrder, Scope } from './found';

/** One way to answer a text. It gives null when the text is not of its kind. */
export type Strategy<Input> = (scope: Scope, input: Input) => Promise<GroupOrder | null>;

/** Ends a search that a newer keystroke has made pointless. Phones lack `throwIfAborted`. */
export function stopIfOvertaken({ signal }: Scope): void {
  if (signal?.aborted) throw new Error('A newer search has begun');
}

/** The plan of the first strategy that has one. */
export async function firstPlan<Input>(
  strategies: readonly Strategy<Input>[],
  scope: Scope,
  input: Input,
): Promise<GroupOrder> {
  for (const strategy of strategies) {
    stopIfOvertaken(scope);
    const plan = await strategy(scope, input);
    if (plan) return plan;
  }
  return { rivals: [] };
}
