export const moveFocusTo = (view: HTMLElement): void => view.focus({ preventScroll: true });
