// Renders the app icons and splash images in assets/images from one drawing.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createCanvas, loadImage } from '@napi-rs/canvas';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const IMAGE_SIZE = 1024;

interface Palette {
  back: string;
  sheet: string;
  line: string;
  sideFlap: string;
  bottomFlap: string;
  seal: string;
  sealEdge: string;
  check: string;
}

const ON_ACCENT: Palette = {
  back: '#141F73',
  sheet: '#FFFFFF',
  line: '#B4BEF5',
  sideFlap: '#93A2FF',
  bottomFlap: '#B7C1FF',
  seal: '#1B2A96',
  sealEdge: '#FFFFFF',
  check: '#FFFFFF',
};
const ON_LIGHT: Palette = {
  back: '#1B2A8C',
  sheet: '#FFFFFF',
  line: '#C3C9EC',
  sideFlap: '#2B3FBF',
  bottomFlap: '#394ED3',
  seal: '#FFFFFF',
  sealEdge: '#1B2A8C',
  check: '#2B3FBF',
};
const ON_DARK: Palette = {
  ...ON_LIGHT,
  back: '#27349A',
  sheet: '#F3F4FA',
  sideFlap: '#5267EB',
  bottomFlap: '#687BF7',
};

const BACK = '<rect x="202" y="402" width="620" height="410" rx="60"/>';
const SHEET = '<rect x="276" y="196" width="472" height="500" rx="40"/>';
const FRONT = '<path d="M202 470 512 650 822 470V752a60 60 0 0 1-60 60H262a60 60 0 0 1-60-60Z"/>';
const BOTTOM_FLAP = '<path d="M217 792 512 610 807 792a60 60 0 0 1-45 20H262a60 60 0 0 1-45-20Z"/>';
const LINES = '<path d="M352 294H572M352 366H672M352 438H622" stroke-width="30"/>';
const CHECK = '<path d="m466 640 33 34 61-71" stroke-width="27"/>';

/** A rosette of 14 lobes. */
function drawSeal(radius: number): string {
  const points = Array.from({ length: 360 }, (_, degree) => {
    const angle = (degree * Math.PI) / 180;
    const distance = radius * (1 + 0.045 * Math.cos(14 * angle));
    return `${512 + distance * Math.sin(angle)},${636 - distance * Math.cos(angle)}`;
  });
  return `<polygon points="${points.join(' ')}"/>`;
}

function drawEnvelope(palette: Palette): string {
  return `
    <g fill="${palette.back}">${BACK}</g>
    <g fill="${palette.sheet}">${SHEET}</g>
    <g stroke="${palette.line}">${LINES}</g>
    <g fill="${palette.sideFlap}">${FRONT}</g>
    <g fill="${palette.bottomFlap}">${BOTTOM_FLAP}</g>
    <g fill="${palette.sealEdge}">${drawSeal(120)}</g>
    <g fill="${palette.seal}">${drawSeal(106)}</g>
    <g stroke="${palette.check}">${CHECK}</g>`;
}

/** Android tints a themed icon by its alpha, so the parts are separated by gaps. */
function drawSilhouette(): string {
  return `
    <mask id="parts" maskUnits="userSpaceOnUse" x="0" y="0" width="1024" height="1024">
      <g fill="#FFF">${SHEET}</g>
      <g stroke="#000">${LINES}</g>
      <g fill="#000" stroke="#000" stroke-width="52">${FRONT}</g>
      <g fill="#FFF">${FRONT}</g>
      <g fill="#000">${drawSeal(116)}</g>
      <g stroke="#FFF">${CHECK}</g>
    </mask>
    <rect width="1024" height="1024" fill="#000" mask="url(#parts)"/>`;
}

function drawBackground(topColor: string, bottomColor: string): string {
  return `
    <linearGradient id="ground" x2="0" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <rect width="1024" height="1024" fill="url(#ground)"/>`;
}

function scaleDrawing(drawing: string, factor: number): string {
  return `<g transform="translate(512 512) scale(${factor}) translate(-512 -512)">${drawing}</g>`;
}

function drawSplash(discColor: string, palette: Palette): string {
  const disc = `<circle cx="512" cy="512" r="512" fill="${discColor}"/>`;
  return disc + scaleDrawing(drawEnvelope(palette), 1.08);
}

// An adaptive icon's safe zone is a circle of 66/108 of its width.
const ADAPTIVE_SCALE = 0.66;
const accentBackground = drawBackground('#4359E3', '#2233A8');

const DRAWINGS: Record<string, string> = {
  icon: accentBackground + scaleDrawing(drawEnvelope(ON_ACCENT), 1.06),
  'icon-dark': drawBackground('#1E2447', '#0B0D14') + scaleDrawing(drawEnvelope(ON_DARK), 1.06),
  'adaptive-icon-background': accentBackground,
  'adaptive-icon-foreground': scaleDrawing(drawEnvelope(ON_ACCENT), ADAPTIVE_SCALE),
  'adaptive-icon-monochrome': scaleDrawing(drawSilhouette(), ADAPTIVE_SCALE),
  splash: drawSplash('#DFE4FB', ON_LIGHT),
  'splash-dark': drawSplash('#1E2447', ON_DARK),
};

async function renderImage(name: string, drawing: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}"
    viewBox="0 0 1024 1024" fill="none" stroke-linecap="round" stroke-linejoin="round">${drawing}</svg>`;
  const canvas = createCanvas(IMAGE_SIZE, IMAGE_SIZE);
  canvas.getContext('2d').drawImage(await loadImage(Buffer.from(svg)), 0, 0);
  await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.png`), await canvas.encode('png'));
}

for (const [name, drawing] of Object.entries(DRAWINGS)) void renderImage(name, drawing);
