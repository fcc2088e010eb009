import * as mouse from './dormouse.js';
import { dot, line, moving, oval, placed, shape, sparkle } from './svg.js';

const { arm, mirrored, pair, EYES, MOUTHS } = mouse;
const GOLD = '#FFC531';
const HAZE = '#8FA9D6';

export const POSE_BOX = [0, 0, 200, 200];

/** `tilt` is in degrees; `turn` moves the face over the skull, which reads as looking that way. */
function head({ eyes, mouth, tilt = 0, turn = [0, 0], wears = '', motion }) {
  const tilted = (...markup) => placed(`rotate(${tilt} 100 120)`, ...markup);
  const turned = (...markup) => tilted(placed(`translate(${turn.join(' ')})`, ...markup));
  const blinks = eyes === 'open' || eyes === 'lowered';
  const parts = [
    moving('twitch', [66, 62], [tilted(mouse.ear)], [10, 10, 90, 80]),
    tilted(mirrored(mouse.ear), mouse.skull, mouse.whiskers) + turned(mouse.muzzle, MOUTHS[mouth], wears),
    blinks ? moving('blink', [100, 90 + turn[1]], [turned(EYES[eyes])], [50, 70, 100, 40]) : turned(EYES[eyes]),
  ];
  return moving(motion, [100, 124], parts);
}

const sitting = (parts, { motion = 'breathe', tail = 'sway', around = [] } = {}) => ({
  parts: [
    mouse.shadow,
    moving(motion, [100, 184], [moving(tail, [136, 170], [mouse.tail], [120, 90, 80, 100]), ...parts]),
    ...around,
  ],
});

const seated = mouse.body + mouse.feet;

const glasses =
  pair(line('M76 76A14 14 0 1 0 76.01 76M62 88L48 84', '#7A4A26', 2.4)) + line('M90 88Q100 82 110 88', '#7A4A26', 2.4);
const pages = pair(
  shape('M100 141C90 131 76 128 64 129L63 140L100 152Z', '#FFFFFF') +
    line('M97 142C88 135 77 133 67 133', '#D9D4C7', 1.2),
);
const cover =
  shape('M100 146L62 136Q58 135 58 139L60 169Q60 172 63 173L100 181Z', '#2FA98C') +
  mirrored(shape('M100 146L62 136Q58 135 58 139L60 169Q60 172 63 173L100 181Z', '#23907A')) +
  line('M100 147V180', '#1B7765', 4) +
  sparkle(80, 158, 7, '#FFE7A3') +
  pair(oval(59, 156, 7, 8.5, mouse.FUR_SHADE));
const leaf = shape('M100 146C104 132 116 124 130 124L131 138L100 152Z', '#F1EDE2');

const mug =
  shape('M86 144H114V162Q114 171 105 171H95Q86 171 86 162Z', '#F0675A') +
  oval(100, 144, 14, 4, '#FFE3DA') +
  oval(100, 144.5, 11, 2.5, '#7A4A26');

const letterZ = (x, y, side) => line(`M${x} ${y}h${side}l${-side} ${side}h${side}`, HAZE, 3);

const curledUp =
  shape('M70 184C60 130 96 102 130 104C164 106 184 132 182 158C181 176 168 184 148 184Z', mouse.FUR_SHADE) +
  line('M122 111C146 110 166 124 172 144', mouse.FUR_DARK, 6, 0.75) +
  placed(
    'translate(-12 70) rotate(-9 88 100) scale(0.88)',
    line('M152 72C174 92 168 122 140 130', mouse.BLUE, 15),
    pair(mouse.ear),
    mouse.skull,
    mouse.whiskers,
    mouse.muzzle,
    EYES.closed,
    MOUTHS.quiet,
  ) +
  shape(
    'M180 146C194 164 184 187 152 187C128 187 108 189 92 180C100 179 104 172 112 166C132 151 162 172 180 146Z',
    mouse.FUR_DARK,
  ) +
  shape(
    'M92 180C100 179 104 172 112 166C116 163 120 162 124 161.5C123 165 122 168 119 170C123 171 125 173 127 176C123 177 121 178 119 180C121 182 122 184 122 187C110 187 100 185 92 180Z',
    '#FBD9A5',
  ) +
  oval(52, 181, 11, 6, mouse.FUR_DARK);

export const POSES = {
  idle: sitting([seated + mouse.scarf + pair(arm('M66 143Q72 154 84 155')), head({ eyes: 'open', mouth: 'soft' })]),

  reading: sitting([
    seated + mouse.collar,
    head({ eyes: 'lowered', mouth: 'quiet', turn: [0, 2], wears: glasses, motion: 'scan' }),
    pages,
    moving('turnPage', [100, 146], [leaf], [96, 120, 40, 36]),
    cover,
  ]),

  campfire: sitting([
    seated +
      mouse.scarf +
      arm('M66 143Q62 158 74 161') +
      placed('translate(-10 3)', mug) +
      arm('M134 144Q126 161 107 161'),
    head({ eyes: 'open', mouth: 'soft', tilt: -4, turn: [-8, 0] }),
  ]),

  resting: {
    parts: [
      mouse.shadow,
      moving('sleep', [100, 186], [curledUp]),
      moving('drift', [144, 80], [letterZ(138, 76, 10)], [132, 70, 22, 22]),
      moving('driftLate', [164, 56], [letterZ(156, 48, 15)], [150, 42, 28, 28]),
    ],
  },

  glad: sitting(
    [seated + mouse.scarf, head({ eyes: 'smiling', mouth: 'open', turn: [0, -2] }), pair(arm('M64 146Q46 140 37 124'))],
    {
      motion: 'hop',
      tail: 'wag',
      around: [
        moving('twinkle', [20, 70], [sparkle(20, 70, 11, GOLD) + dot(14, 94, 2.5, mouse.PINK)], [4, 54, 32, 46]),
        moving('twinkleLate', [182, 56], [sparkle(184, 62, 8, GOLD) + dot(178, 22, 3, mouse.BLUE)], [170, 14, 28, 60]),
      ],
    },
  ),

  listening: sitting([
    seated + mouse.scarf + pair(arm('M66 148Q80 158 93 143')),
    head({
      eyes: 'open',
      mouth: 'quiet',
      tilt: -10,
      motion: 'nod',
      wears: pair(line('M69 74Q74 70.5 80 71.5', mouse.FUR_DARK, 2.6)),
    }),
  ]),
};
