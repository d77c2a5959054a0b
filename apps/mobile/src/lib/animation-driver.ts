/** Phones have the native driver that Paper's controls ask for. */
export function chooseAnimationDriver(): void {}
