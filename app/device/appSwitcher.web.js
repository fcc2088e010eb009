const blank = () => (document.body.style.opacity = 0);
const restore = () => (document.body.style.opacity = '');

/** A phone's browser takes its picture of a page that has lost the focus, before it tells the page that it is hidden. */
export function hideFromAppSwitcher(hidden) {
  removeEventListener('blur', blank);
  if (!hidden) return restore();
  if (matchMedia('(pointer: coarse)').matches) addEventListener('blur', blank);
  addEventListener('focus', restore);
  addEventListener('pointerdown', restore);
}
