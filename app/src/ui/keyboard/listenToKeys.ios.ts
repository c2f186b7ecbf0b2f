export const MODIFIER_NAME = '⌘';

/** React Native reports hardware keys on Android alone, so an iPad's keyboard has no shortcuts. */
export const listenToKeys: (keys: readonly string[], onKey: (key: string) => boolean) => () => void = () => () => {};
