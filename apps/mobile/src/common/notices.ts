import { create } from 'zustand';

interface Notice {
  text: string;
  /** A notice with an action stays until it is used or closed. */
  action?: { label: string; onPress: () => void };
  /** Makes it go by itself even so, as suits an undo. */
  passes?: boolean;
}

export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

/** Shows a short message at the bottom of the screen, in place of any before it. */
export const showNotice = (notice: Notice): void => useNotice.setState({ notice });

export const dismissNotice = (): void => useNotice.setState({ notice: null });
