// Renders the PNG files in assets/ from assets/emblem.svg. Usage: npx tsx scripts/renderIcons.ts
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { darkColors, lightColors } from '../src/theme/colors';

import { findChromiumPath } from './findChromiumPath';

interface IconSpec {
  fileName: string;
  /** The image's width and height in pixels. */
  size: number;
  /** The emblem's height as a fraction of `size`. */
  scale: number;
  color: string;
  /** Transparent when omitted. */
  background?: string;
}

const BLUE = lightColors.header;
const LIGHT_BLUE = darkColors.tones.primary.color;
const WHITE = lightColors.surface;

// Android's launchers mask an adaptive icon to a circle as small as 66/108 of its size.
const ADAPTIVE_SCALE = 0.47;
// Android 12 and later mask the splash image to a circle.
const SPLASH_SCALE = 0.8;

const ICONS: IconSpec[] = [
  { fileName: 'icon.png', size: 1024, scale: 0.7, color: BLUE, background: WHITE },
  { fileName: 'icon-dark.png', size: 1024, scale: 0.7, color: LIGHT_BLUE },
  { fileName: 'adaptive-icon.png', size: 1024, scale: ADAPTIVE_SCALE, color: BLUE },
  { fileName: 'monochrome-icon.png', size: 1024, scale: ADAPTIVE_SCALE, color: WHITE },
  { fileName: 'notification-icon.png', size: 96, scale: 0.92, color: WHITE },
  { fileName: 'splash.png', size: 1024, scale: SPLASH_SCALE, color: WHITE },
  { fileName: 'splash-dark.png', size: 1024, scale: SPLASH_SCALE, color: LIGHT_BLUE },
];

function createIconHtml(emblemSvg: string, { scale, color, background }: IconSpec): string {
  return `<!doctype html>
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; }
      body { background: ${background ?? 'transparent'}; color: ${color}; }
      svg { height: ${scale * 100}vh; }
    </style>
    ${emblemSvg}`;
}

async function renderIcons(): Promise<void> {
  const emblemSvg = readFileSync('assets/emblem.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.size, height: icon.size });
      await page.setContent(createIconHtml(emblemSvg, icon));
      await page.screenshot({ path: `assets/${icon.fileName}`, omitBackground: !icon.background });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
