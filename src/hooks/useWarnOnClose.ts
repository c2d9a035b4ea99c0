/** A phone gives an app no say in being closed. */
export const useWarnOnClose: (unsaved: boolean) => void = () => undefined;
