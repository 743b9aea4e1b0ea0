// Renders the app icon, the splash image and the notification icon from one SVG glyph.
import path from 'node:path';
import { chromium } from '@playwright/test';
import { PALETTES } from '../apps/mobile/src/ui/theme/tokens';
import { getChromiumLaunchOptions } from './lib/chromium';
import { REPOSITORY_ROOT } from './lib/expo-export';

const { brand, liquid, onBrand } = PALETTES.light;

const ICONS = [
  { fileName: 'icon.png', size: 1024, scale: 1, background: brand, fill: liquid },
  { fileName: 'adaptive-icon.png', size: 1024, scale: 0.66, background: 'none', fill: liquid },
  { fileName: 'splash-icon.png', size: 1024, scale: 1, background: 'none', fill: liquid },
  { fileName: 'notification-icon.png', size: 96, scale: 1.3, background: 'none', fill: onBrand },
];

function createSvg({ size, scale, background, fill }: (typeof ICONS)[number]): string {
  return `<svg style="display:block" width="${size}" height="${size}" viewBox="-50 -50 100 100">
    <rect x="-50" y="-50" width="100" height="100" fill="${background}"/>
    <g transform="scale(${scale}) rotate(-45)" fill="none" stroke="${onBrand}" stroke-width="3" stroke-linecap="round">
      <rect x="-25" y="-10" width="27" height="20" rx="2" fill="${fill}" stroke="none"/>
      <rect x="-25" y="-10" width="51" height="20" rx="3"/>
      <path d="M-44 0H-25M26 -15V15M26 0H38M38 -8V8M10 10V4M18 10V4"/>
      <path d="M2 -19V19" stroke-width="4.5"/>
    </g>
  </svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setContent(createSvg(icon));
    await page.locator('svg').screenshot({
      path: path.join(REPOSITORY_ROOT, 'apps/mobile/assets', icon.fileName),
      omitBackground: icon.background === 'none',
    });
  }
  await browser.close();
}

void renderIcons();
