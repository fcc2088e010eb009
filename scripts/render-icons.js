// node scripts/render-icons.js: draws the icon, splash and web icons from the companion's own art.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import * as mouse from '../app/components/companion/art/dormouse.js';
import { POSE_BOX, POSES } from '../app/components/companion/art/poses.js';
import { atRest, dot, line, placed, svgOf } from '../app/components/companion/art/svg.js';
import { launchOptions } from '../e2e/support/browser.js';

const reading = atRest(POSES.reading);
const around = (scale, markup) => placed(`translate(100 100) scale(${scale}) translate(-104 -104)`, markup);
const ground = '<rect width="200" height="200" fill="#16264F"/>';

/** A timer's dial, three quarters run. */
const dial =
  dot(100, 100, 80, '#21386F') + line('M100 20A80 80 0 1 1 20 100', '#3D9BFF', 7) + dot(20, 100, 6.5, '#FFC531');
const emblem = dial + around(0.7, reading);
const face = mouse.pair(mouse.ear) + mouse.skull + mouse.muzzle + mouse.EYES.open + mouse.MOUTHS.soft;

const ICONS = {
  'assets/icon.png': { side: 1024, svg: svgOf(ground + emblem, POSE_BOX) },
  // A launcher may crop an adaptive icon to the circle in its middle 61%.
  'assets/adaptive-icon.png': {
    side: 1024,
    svg: svgOf(ground + placed('translate(32 32) scale(0.68)', emblem), POSE_BOX),
  },
  'assets/splash.png': { side: 1024, svg: svgOf(reading, POSE_BOX) },
  // Android draws only the outline of a notification's icon.
  'assets/notification-icon.png': {
    side: 96,
    svg: svgOf(line('M100 20A80 80 0 1 1 20 100M100 58V104L130 122', '#FFFFFF', 18), POSE_BOX),
  },
  'assets/favicon.png': { side: 96, svg: svgOf(face, [28, 4, 144, 144]) },
  'public/icons/192.png': { side: 192, svg: svgOf(ground + emblem, POSE_BOX) },
  'public/icons/512.png': { side: 512, svg: svgOf(ground + emblem, POSE_BOX) },
  'public/icons/maskable.png': {
    side: 512,
    svg: svgOf(ground + placed('translate(10 10) scale(0.9)', emblem), POSE_BOX),
  },
};

const browser = await chromium.launch(launchOptions);
for (const [file, { side, svg }] of Object.entries(ICONS)) {
  const page = await browser.newPage({ viewport: { width: side, height: side } });
  await page.setContent(`<body style="margin: 0; line-height: 0">${svg}</body>`);
  await page.screenshot({ path: join(import.meta.dirname, '..', file), omitBackground: true });
}
await browser.close();
