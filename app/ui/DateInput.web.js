import { useState } from 'react';
import { useInsetColor } from './Card';
import { useTextScale } from './layout';
import { TYPE } from './Text';
import { RADIUS, TOUCH, useColors } from './theme';

export function DateInput({ mode, label, value, onChange, min, max = '9999-12-31' }) {
  const colors = useColors();
  const background = useInsetColor();
  const fontSize = TYPE.body.size * Math.min(useTextScale(), 1.7);
  // While a date is being typed it is empty or has a year such as 0002. Only the input sees those.
  const [typing, setTyping] = useState(null);

  function change({ target }) {
    const whole = target.value && (mode === 'time' || target.value >= '1900');
    setTyping(whole ? null : target.value);
    if (whole) onChange(target.value);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={typing ?? value ?? ''}
      {...(mode === 'date' && { min, max })}
      onChange={change}
      onBlur={() => setTyping(null)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: TOUCH + 3,
        padding: '8px 12px',
        border: 0,
        borderRadius: RADIUS.group,
        font: `${fontSize}px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
        color: colors.text,
        colorScheme: colors.dark ? 'dark' : 'light',
        background,
      }}
    />
  );
}
