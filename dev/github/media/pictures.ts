import {readFileSync} from 'node:fs';
import path from 'node:path';
import {Resvg} from '@resvg/resvg-js';
import {html} from 'hono/html';

const FONT_FILE = path.join(
  __dirname,
  '../../../src/assets/fonts/Inter-SemiBold.ttf',
);

const COLORS = [
  '#4d7c3a',
  '#32708f',
  '#a03d52',
  '#2f7d6d',
  '#7a6a24',
  '#56627a',
  '#8e3591',
  '#8f5233',
  '#5a55a8',
];

const colorFor = (name: string) => COLORS[name.charCodeAt(0) % COLORS.length];

const toPng = (svg: unknown, width: number) =>
  new Uint8Array(
    new Resvg(String(svg), {
      fitTo: {mode: 'width', value: width},
      font: {
        loadSystemFonts: false,
        fontFiles: [FONT_FILE],
        defaultFontFamily: 'Inter',
      },
    })
      .render()
      .asPng(),
  );

export const avatarPng = (login: string, size: number) =>
  toPng(
    html`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
      <circle cx="50" cy="50" r="50" fill="${colorFor(login)}" />
      <text x="50" y="68" font-size="50" text-anchor="middle" fill="#fff">
        ${login.charAt(0).toUpperCase()}
      </text>
    </svg>`,
    size,
  );

const UPLOADS = [
  {name: 'Site survey.pdf', done: 1, color: '#1a8f5f'},
  {name: 'Roof, north side.jpg', done: 1, color: '#1a8f5f'},
  {name: 'Walkthrough.mov', done: 0.62, color: '#d08a00'},
];

/** Built as badge services build theirs: clipped, shaded, with scaled text and a linked logo. */
export const BADGE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" width="88" height="20" role="img">
  <title>build: passing</title>
  <linearGradient id="shade" x2="0" y2="100%">
    <stop offset="0" stop-color="#bbb" stop-opacity=".1"/>
    <stop offset="1" stop-opacity=".1"/>
  </linearGradient>
  <clipPath id="corners"><rect width="88" height="20" rx="3"/></clipPath>
  <g clip-path="url(#corners)">
    <path d="M0 0h37v20H0z" fill="#555"/>
    <rect x="37" width="51" height="20" fill="#1a8f5f"/>
    <rect width="88" height="20" fill="url(#shade)"/>
  </g>
  <image width="1" height="1" xlink:href="https://badges.example.test/logo.png"/>
  <g fill="#fff" text-anchor="middle" font-family="Verdana,sans-serif" font-size="110">
    <text x="190" y="140" transform="scale(.1)">build</text>
    <text x="620" y="140" transform="scale(.1)">passing</text>
  </g>
</svg>`;

export const progressGif = () =>
  new Uint8Array(readFileSync(path.join(__dirname, 'progress.gif')));

/** Stands for every other picture in a body: a screenshot of an upload queue. */
export const screenshotPng = () =>
  toPng(
    html`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 640 360">
      <rect width="640" height="360" fill="#eef1f7" />
      <text x="32" y="54" font-size="26" fill="#1b2030">Uploads</text>
      ${UPLOADS.map(
        ({name, done, color}, row) =>
          html`<g transform="translate(32 ${80 + row * 88})">
            <rect width="576" height="74" rx="12" fill="#fff" />
            <text x="20" y="32" font-size="18" fill="#1b2030">${name}</text>
            <rect x="20" y="48" width="536" height="8" rx="4" fill="#dde1ea" />
            <rect
              x="20"
              y="48"
              width="${536 * done}"
              height="8"
              rx="4"
              fill="${color}" />
          </g>`,
      )}
    </svg>`,
    640,
  );
