/** Hears a keyboard's keys that are not typed into a field or a shortcut. It returns the function that stops it. */
export function onKeyPress(listener) {
  const hear = ({ key, target, ctrlKey, metaKey, altKey, repeat }) => {
    if (!(ctrlKey || metaKey || altKey || repeat || target.matches('input, textarea'))) listener(key);
  };
  document.addEventListener('keydown', hear);
  return () => document.removeEventListener('keydown', hear);
}
