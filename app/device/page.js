// What the app tells a browser about its page. A phone has no page.
export const describePage = () => {};
export const showInTitle = () => {};
export const onSpaceBar = () => () => {};
