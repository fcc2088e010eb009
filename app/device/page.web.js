const title = { screen: '', note: '' };

function retitle(parts) {
  Object.assign(title, parts);
  document.title = [title.note, title.screen].filter(Boolean).join(' · ');
}

export function describePage({ language, screen }) {
  if (language) document.documentElement.lang = language;
  if (screen) retitle({ screen });
}

/** Puts a note, such as the running time, before the screen's name in the tab's title. */
export const showInTitle = (note) => retitle({ note });

const TAKES_SPACE =
  'input, textarea, [role=dialog] *, :focus-visible:is(button, [role=radio], [role=checkbox], [role=switch], [role=tab])';

/** Calls `action` on Space, unless a field, a dialog or a control reached by keyboard has it. Returns the undo. */
export function onSpaceBar(action) {
  let byPointer = false;
  const pointed = () => (byPointer = true);
  const pressed = (event) => {
    if (event.key === 'Tab') byPointer = false;
    const taken = event.target.matches(byPointer ? 'input, textarea, [role=dialog] *' : TAKES_SPACE);
    if (event.key !== ' ' || taken) return;
    event.preventDefault();
    event.stopPropagation();
    if (event.type === 'keydown' && !event.repeat) action();
  };
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  addEventListener('pointerdown', pointed, options);
  addEventListener('keydown', pressed, options);
  addEventListener('keyup', pressed, options);
  return () => listening.abort();
}
