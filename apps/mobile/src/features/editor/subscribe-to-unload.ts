/** A phone has no page to unload: the app goes to the background before it is terminated. */
export const subscribeToUnload: (shouldWarn: () => boolean) => () => void = () => () => {};
