/** Returns true if it used the key. `onControl` says that a button has the focus, which Space and Enter then belong to. */
export type KeyListener = (key: string, onControl: boolean) => boolean;

/** Listens to a keyboard until the returned function is called. Phones report keys only to text fields. */
export const onKeyPress =
  (_listener: KeyListener): (() => void) =>
  () =>
    undefined;
