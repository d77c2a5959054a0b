const prefersLess = matchMedia('(prefers-reduced-motion: reduce)').matches;

/** What Reanimated's hook answers, without running that library at launch. */
export const useReducedMotion = (): boolean => prefersLess;
