import { dot, line, moving, oval, placed, shape, sparkle } from './svg.js';

export const NIGHT = '#0B1020';
export const SCENE_BOX = [0, 0, 400, 400];
/** Where the companion sits in the scene. */
export const SEAT = [236, 200, 150, 150];

const [X, BASE] = [150, 316];

/** A soft light. On the web a gradient's id is shared by the whole page, so `ID` is replaced for each picture. */
const light = (name, [x, y, rx, ry], color, strength) =>
  `<defs><radialGradient id="ID${name}">` +
  [1, 0.62, 0.28, 0.08, 0]
    .map((share, step) => `<stop offset="${step / 4}" stop-color="${color}" stop-opacity="${share * strength}"/>`)
    .join('') +
  `</radialGradient></defs>${oval(x, y, rx, ry, `url(#ID${name})`)}`;

const pine = ([x, height, color]) =>
  placed(
    `translate(${x} 296) scale(${height / 100})`,
    shape(
      'M0-100Q5-84 13-72L7-73Q13-57 21-47L12-48Q19-30 29-19Q14-16 3-17V0H-3V-17Q-14-16-29-19Q-19-30-12-48L-21-47Q-13-57-7-73L-13-72Q-5-84 0-100Z',
      color,
    ),
  );

const PINES = [
  [92, 104, '#131B33'],
  [232, 118, '#131B33'],
  [366, 106, '#131B33'],
  [48, 150, '#182240'],
  [322, 168, '#182240'],
];
const FAR_STARS = [
  [34, 104],
  [78, 52],
  [128, 92],
  [172, 30],
  [214, 76],
  [252, 128],
  [356, 108],
  [372, 48],
  [104, 140],
  [268, 34],
];

const sky =
  FAR_STARS.map(([x, y], index) => dot(x, y, 0.9 + (index % 3) * 0.3, '#C9D6FF', 0.55)).join('') +
  light('moon', [312, 66, 50, 50], '#AFC2FF', 0.16) +
  shape('M314 48A18 18 0 1 0 329 73A15 15 0 0 1 314 48Z', '#F4EBCB') +
  PINES.map(pine).join('') +
  light('ground', [200, 318, 200, 56], '#27305A', 0.95);

const star = ([x, y], index) => moving(`star${index}`, [x, y], [sparkle(x, y, 4.5, '#E6ECFF')], [x - 6, y - 6, 12, 12]);

/** A tongue of flame, 100 high and standing on the origin, whose tip leans right. */
const TONGUE =
  'M0 0C-19 0-30-13-29-30C-28-50-10-58-5-76C-3-84-3-92 0-100C12-88 15-74 19-62C23-51 29-42 29-29C29-12 18 0 0 0Z';

function flame([offset, width, height, lean, color], index) {
  const art = placed(
    `translate(${X + offset} ${BASE}) rotate(${lean}) scale(${width} ${height / 100})`,
    shape(TONGUE, color),
  );
  return moving(`flame${index}`, [X + offset, BASE], [art], [X - 80, BASE - height - 6, 160, height + 18]);
}

// Back to front: offset, width (negative leans the tip left), height, lean, colour.
const FLAMES = [
  [-16, -0.95, 104, -13, '#E8452C'],
  [17, 0.95, 116, 11, '#E8452C'],
  [0, 1.5, 152, 0, '#F9602B'],
  [-11, 0.85, 92, -9, '#FF9330'],
  [8, -1.05, 114, 4, '#FF9330'],
  [-1, 0.92, 82, 0, '#FFC53D'],
  [1, -0.52, 50, 0, '#FFF1BE'],
];

const SCRAP = 'M-8 0C-2-22-26-34-20-54C-14-72 8-78 10-100C24-80 16-64 18-48C20-28 8-12-8 0Z';

/** A scrap of flame that comes loose at the top. It starts inside the fire, which hides it at rest. */
const wisp = (offset, index) =>
  moving(
    `wisp${index}`,
    [X + offset, 246],
    [placed(`translate(${X + offset} 262) scale(${index % 2 ? -0.3 : 0.3} 0.36)`, shape(SCRAP, '#FF7A2B'))],
    [X + offset - 12, 224, 24, 40],
  );

const ember = ([offset, y], index) =>
  moving(
    `ember${index}`,
    [X + offset, y],
    [dot(X + offset, y, 3.6, '#FF9330', 0.25) + dot(X + offset, y, 1.6, '#FFD98A')],
    [X + offset - 5, y - 5, 10, 10],
  );

const log = (lean) =>
  placed(
    `translate(${X} 320) scale(${lean} 1) rotate(13)`,
    line('M-50 0H50', lean > 0 ? '#6E3F24' : '#5A321D', 19),
    line('M-36-7H34', '#E98A3C', 3, 0.6),
    line('M-30 3H-4M10 1H32', '#3F2113', 1.6),
    oval(52, 0, 7.5, 9.5, '#D9A066'),
    oval(52, 0, 3.4, 4.6, '#B27A45'),
  );

const stone = ([offset, y, width]) =>
  oval(X + offset, y, width, width * 0.62, '#3B3B52') +
  oval(X + offset * 0.96, y - width * 0.24, width * 0.72, width * 0.32, '#9A6A58', 0.7);

export const FIRE = {
  parts: [
    sky,
    ...[
      [56, 76],
      [196, 112],
      [238, 52],
    ].map(star),
    moving(
      'glow',
      [X + 20, 280],
      [light('air', [X, 256, 148, 140], '#FF7A2B', 0.4) + light('floor', [X + 30, 330, 176, 44], '#FF9330', 0.5)],
      [0, 112, 360, 266],
    ),
    ...[-8, 10, 0].map(wisp),
    ...FLAMES.map(flame),
    log(-1) +
      log(1) +
      [
        [-74, 330, 12],
        [74, 331, 11],
        [-30, 342, 12],
        [-4, 345, 10],
        [24, 343, 13],
      ]
        .map(stone)
        .join(''),
    ...[
      [-30, 196],
      [22, 172],
      [-6, 146],
      [38, 208],
      [-18, 168],
      [8, 190],
    ].map(ember),
  ],
};
