// Redraws the icon from mark.svg and synthesises the sounds.
import { readFileSync, writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from './chromium.mjs';

const palette = JSON.parse(readFileSync('packages/ui/src/theme/colours.json', 'utf8'));

const ASSETS = 'apps/mobile/assets';
const SAMPLE_RATE = 22_050;
const FADE_SAMPLES = 110;

/** Notes are [hertz, seconds]; 0 Hz is a gap. */
const BEEPS = {
  work: [[1320, 0.45]],
  rest: [
    [660, 0.16],
    [0, 0.07],
    [660, 0.16],
  ],
  count: [[880, 0.1]],
  halfway: [
    [990, 0.08],
    [0, 0.05],
    [990, 0.08],
    [0, 0.05],
    [990, 0.08],
  ],
  next: [[1760, 0.07]],
  silence: [[0, 1]],
  end: [
    [880, 0.18],
    [1100, 0.18],
    [1320, 0.55],
  ],
};

function wav(notes) {
  const samples = notes.flatMap(([hertz, seconds]) => {
    const length = Math.round(seconds * SAMPLE_RATE);
    return Array.from({ length }, (_, index) => {
      const fade = Math.min(1, index / FADE_SAMPLES, (length - index) / FADE_SAMPLES);
      return Math.sin((2 * Math.PI * hertz * index) / SAMPLE_RATE) * fade * 30_000;
    });
  });
  const data = Buffer.from(Int16Array.from(samples).buffer);
  const words = (...values) => Buffer.from(Uint32Array.from(values).buffer);
  const [pcmMono, sixteenBit] = [0x10001, 0x100002];
  return Buffer.concat([
    Buffer.from('RIFF'),
    words(36 + data.length),
    Buffer.from('WAVEfmt '),
    words(16, pcmMono, SAMPLE_RATE, SAMPLE_RATE * 2, sixteenBit),
    Buffer.from('data'),
    words(data.length),
    data,
  ]);
}

for (const [name, notes] of Object.entries(BEEPS))
  writeFileSync(`${ASSETS}/sounds/${name}.wav`, wav(notes));

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
const mark = readFileSync(`${ASSETS}/mark.svg`, 'utf8');
await page.setContent(`<body style="margin:0">${mark}`);
await page.screenshot({ path: `${ASSETS}/mark.png`, omitBackground: true });
await page.setContent(
  `<html style="background:${palette.charcoal};overflow:hidden"><body style="margin:0;scale:1.25">${mark}`,
);
await page.screenshot({ path: `${ASSETS}/icon.png` });
// Android draws only its outline, in the status bar, so it has no margin.
await page.setViewportSize({ width: 96, height: 96 });
const cropped = mark.replace('0 0 1024 1024', '212 200 600 600');
await page.setContent(`<body style="margin:0;filter:brightness(0) invert(1)">${cropped}`);
await page.screenshot({ path: `${ASSETS}/notification.png`, omitBackground: true });
await browser.close();
