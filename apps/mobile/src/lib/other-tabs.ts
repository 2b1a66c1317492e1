type Subscribe = (keyPrefix: string, listener: () => void) => (() => void) | undefined;

/** A phone runs one instance of the app, so nothing else writes to its storage. */
export const subscribeToOtherTabs: Subscribe = () => undefined;
