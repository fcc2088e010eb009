import { pinWait } from '#domain/journal/pin.js';
import { useEffect, useReducer, useState } from 'react';
import { haptics } from '../../device/haptics';
import { useT } from '../../ui';
import { PinPad } from './PinPad';

/** Asks for the PIN that was `sealed`. `onTry(pin)` says whether it was right; other props go to the PinPad. */
export function PinPrompt({ sealed, onTry, ...pad }) {
  const t = useT();
  const [wrong, setWrong] = useState(false);
  const [, redraw] = useReducer((ticks) => ticks + 1, 0);
  const wait = pinWait(sealed, Date.now());
  const waiting = wait > 0;

  useEffect(() => {
    if (!waiting) return;
    const interval = setInterval(redraw, 1000);
    return () => clearInterval(interval);
  }, [waiting]);

  function enter(pin) {
    if (onTry(pin)) return;
    haptics.error();
    setWrong(true);
  }

  const problem = waiting ? t('privacy.wait', { count: Math.ceil(wait / 60_000) }) : wrong ? t('privacy.wrong') : null;
  return <PinPad problem={problem} disabled={waiting} onEnter={enter} {...pad} />;
}
