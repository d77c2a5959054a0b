/** Keeps the app able to start offline. A phone has it installed, and gets updates from its store. */
export async function keepOfflineCopy(_onUpdateReady: (apply: () => void) => void): Promise<void> {}
