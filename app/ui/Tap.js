import { useRef } from 'react';
import { TouchableRipple } from 'react-native-paper';
import { coverSpot, useTapGuard } from './secondTap';
import { useColors } from './theme';

/**
 * Anything that can be pressed. It shows the press, and takes its accessible name from `label` or else from its text.
 * `checked` is for the roles radio, checkbox and switch, and `selected` for tab.
 *
 * A second tap never does a second thing. For a moment nothing at the tapped spot takes another, and neither does a
 * control whose `meaning` has changed. An `onPress` that returns a promise is not called again until that has ended.
 * `repeats` is for keys that are meant to be tapped quickly, such as a PIN's digits and ±.
 */
export function Tap({ label, role = 'button', checked, selected, disabled, onPress, style, children, ...rest }) {
  const { meaning, repeats, ...props } = rest;
  const { pressed } = useColors();
  const { ref, isTooSoon } = useTapGuard(meaning);
  const atWork = useRef(null);

  function press(event) {
    if (repeats) return void onPress();
    if ((atWork.current && atWork.current.meaning === meaning) || isTooSoon(event)) return;
    coverSpot(event);
    const result = onPress();
    if (!result?.finally) return;
    const work = (atWork.current = { meaning });
    result.finally(() => atWork.current === work && (atWork.current = null));
  }

  // A browser presses a button on Space by itself, but not the other roles.
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    press(event);
  };

  return (
    <TouchableRipple
      ref={ref}
      borderless
      role={role}
      aria-label={label}
      aria-checked={checked}
      aria-selected={selected}
      disabled={disabled}
      onPress={press}
      onKeyDown={pressOnSpace}
      rippleColor={pressed}
      underlayColor={pressed}
      style={[style, disabled && { opacity: 0.45 }]}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
