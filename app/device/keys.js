/** A phone has only the keys on its screen. */
export const onKeyPress = () => () => {};
