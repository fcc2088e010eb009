import { dot, line, oval, placed, shape } from './svg.js';

// The companion is a dormouse with a bookmark for a scarf, drawn in a 200 × 200 square.
// Its colours are its own, not the theme's: they read on white and on black, with no outline.
export const INK = '#3D2618';
export const FUR = '#F2AC5C';
export const FUR_SHADE = '#DE8F3F';
export const FUR_DARK = '#C4722E';
export const CREAM = '#FFF2DC';
export const PINK = '#F79C92';
export const BLUE = '#1C86FF';
export const BLUE_SHADE = '#0A66D6';

export const mirrored = (markup) => placed('translate(200 0) scale(-1 1)', markup);
export const pair = (markup) => markup + mirrored(markup);

export const shadow = oval(104, 185, 58, 6, '#8E8E93', 0.2);

export const tail =
  shape(
    'M128 181C168 188 195 166 194 134C193 116 184 102 168 96C171 106 165 112 160 121C153 134 156 148 132 154Z',
    FUR_DARK,
  ) +
  shape(
    'M168 96C182 101 191 113 193.5 128C189 127 186 124 184 120C182 125 179 128 175 129C174 125 173 122 171 119C167 122 163 123 159 123C164 113 171 106 168 96Z',
    '#FBD9A5',
  );

export const body =
  shape('M68 116C55 132 50 154 56 169C61 181 78 184 100 184C122 184 139 181 144 169C150 154 145 132 132 116Z', FUR) +
  oval(100, 157, 28, 24, CREAM);

export const feet = pair(oval(75, 181, 13, 7, FUR_DARK));

export const collar = shape('M62 116C58 123 59 130 65 133C85 143 115 143 135 133C141 130 142 123 138 116Z', BLUE);

export const scarf =
  shape('M115 134L131 130C134 141 137 152 138 165L129 160L121 168C120 156 118 145 115 134Z', BLUE_SHADE) + collar;

export const ear = placed('rotate(-24 54 52)', oval(54, 48, 22, 24, FUR_SHADE), oval(54, 50, 13, 15, PINK));

export const skull =
  shape('M100 40C131 40 152 59 157 87C162 115 137 129 100 129C63 129 38 115 43 87C48 59 69 40 100 40Z', FUR) +
  shape('M91 44C88 36 91 31 94 29C95 34 97 36 99 37C99 30 104 24 111 23C108 29 113 36 109 45Z', FUR);

/** Everything on the face that has no expression. It is apart from the skull so that the face can turn. */
export const muzzle =
  shape('M100 46C104 46 106 49 105.5 54C105 61 103 69 100 74C97 69 95 61 94.5 54C94 49 96 46 100 46Z', FUR_DARK, 0.75) +
  shape(
    'M100 88C106 88 109 93 114 98C121 105 140 99 141 109C141 119 120 126 100 126C80 126 59 119 59 109C60 99 79 105 86 98C91 93 94 88 100 88Z',
    CREAM,
  ) +
  pair(oval(63, 104, 9.5, 6.5, PINK, 0.85)) +
  shape('M95 97C95 94.5 105 94.5 105 97C105 100 102 102 100 102C98 102 95 100 95 97Z', '#B5554B');

export const whiskers = pair(line('M47 101L33 98M48 108L35 111', FUR_DARK, 2));

const openEye = (x) =>
  oval(x, 88, 6.5, 7.5, INK) + dot(x + 2.2, 85, 2.4, '#FFFFFF') + dot(x - 2, 91.5, 1, '#FFFFFF', 0.7);

export const EYES = {
  open: openEye(75) + openEye(125),
  lowered: pair(oval(76, 91, 5.2, 5.8, INK)) + dot(77.6, 89.4, 1.7, '#FFFFFF') + dot(125.6, 89.4, 1.7, '#FFFFFF'),
  smiling: pair(line('M67 91Q75 79 83 91', INK, 4)),
  closed: pair(line('M67 88Q75 96 83 88', INK, 3.6)),
};

export const MOUTHS = {
  soft: line('M91 106Q96 111 100 104Q104 111 109 106', INK, 2.2),
  quiet: line('M94 107Q100 112.5 106 107', INK, 2.2),
  open:
    shape('M91 106Q100 108 109 106C109 121 91 121 91 106Z', INK) +
    shape('M94.5 114.5Q100 109.5 105.5 114.5Q100 120 94.5 114.5Z', PINK),
};

export const arm = (d) => line(d, FUR_SHADE, 13);
