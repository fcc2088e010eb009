import { Glyph } from './Glyph';
import { useTextScale } from './layout';
import { useColors } from './theme';

/** An Ionicons glyph. It is decoration: the control around it carries the name. It grows a little with the text. */
export function Icon({ name, size = 22, tone = 'primary', color, style }) {
  const colors = useColors();
  const scale = Math.min(Math.max(useTextScale(), 1), 1.3);
  return (
    <Glyph aria-hidden selectable={false} name={name} size={size * scale} color={color ?? colors[tone]} style={style} />
  );
}
