import { TouchableRipple } from 'react-native-paper';
import { useColors } from './theme';

/**
 * Anything that can be pressed. It shows the press, and takes its accessible name from `label` or else from its text.
 * `checked` is for the roles radio, checkbox and switch, and `selected` for tab.
 */
export function Tap({ label, role = 'button', checked, selected, disabled, onPress, style, children, ...props }) {
  const { pressed } = useColors();

  // A browser presses a button on Space by itself, but not the other roles.
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress();
  };

  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={label}
      aria-checked={checked}
      aria-selected={selected}
      disabled={disabled}
      onPress={() => onPress()}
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
