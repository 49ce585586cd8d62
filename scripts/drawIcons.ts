// Draws both platforms' icons, launch images and colours from the mark and the theme.
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {colord} from 'colord';
import sharp from 'sharp';
import {palettes, type ColorName} from '../src/theme/tokens';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Laneway/Images.xcassets';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const LAUNCH_MARK_POINTS = 96;

// The mark is one rectangle, the tile, under the strokes of the glyph.
const mark = readFileSync('src/assets/mark.svg', 'utf8');
const TILE = /<rect[^>]*fill="([^"]+)"[^>]*\/>/;
const tileColor = mark.match(TILE)?.[1];
const glyph = mark.replace(TILE, '');

const render = (svg: string, pixels: number) =>
  sharp(Buffer.from(svg)).resize(pixels, pixels).png();

function write(file: string, content: string | Buffer): void {
  mkdirSync(path.dirname(file), {recursive: true});
  writeFileSync(file, content);
}

const writeImage = async (file: string, image: ReturnType<typeof render>) =>
  write(file, await image.toBuffer());

async function drawForAndroid(): Promise<void> {
  for (const [density, scale] of Object.entries(DENSITIES)) {
    const icons = `${ANDROID}/mipmap-${density}`;
    await writeImage(`${icons}/ic_launcher.png`, render(mark, 48 * scale));
    // An adaptive layer is 108 dp, of which any mask keeps the middle 66.
    const margin = 22 * scale;
    await writeImage(
      `${icons}/ic_launcher_foreground.png`,
      render(glyph, 64 * scale).extend({
        top: margin,
        right: margin,
        bottom: margin,
        left: margin,
        background: 'transparent',
      }),
    );
    await writeImage(
      `${ANDROID}/drawable-${density}/launch_mark.png`,
      render(mark, LAUNCH_MARK_POINTS * scale),
    );
  }
  const folders = {values: palettes.light, 'values-night': palettes.dark};
  for (const [folder, palette] of Object.entries(folders)) {
    write(
      `${ANDROID}/${folder}/colors.xml`,
      `<!-- Written by \`npm run icons\`. -->
<resources>
    <color name="page">${palette.page}</color>
    <color name="accent">${palette['brand-ink']}</color>
    <color name="icon_background">${tileColor}</color>
</resources>
`,
    );
  }
}

function writeAssetSet(name: string, contents: object): void {
  const info = {author: 'xcode', version: 1};
  write(
    `${IOS}/${name}/Contents.json`,
    `${JSON.stringify({...contents, info}, null, 2)}\n`,
  );
}

const IN_DARK = {appearances: [{appearance: 'luminosity', value: 'dark'}]};

function writeColorSet(name: string, token: ColorName): void {
  const describe = (hex: string) => {
    const {r, g, b} = colord(hex).toRgb();
    const [red, green, blue] = [r, g, b].map(part => (part / 255).toFixed(3));
    const components = {red, green, blue, alpha: '1.000'};
    return {idiom: 'universal', color: {'color-space': 'srgb', components}};
  };
  writeAssetSet(`${name}.colorset`, {
    colors: [
      describe(palettes.light[token]),
      {...describe(palettes.dark[token]), ...IN_DARK},
    ],
  });
}

async function drawForIos(): Promise<void> {
  // The App Store refuses a main icon with an alpha channel.
  await writeImage(
    `${IOS}/AppIcon.appiconset/icon.png`,
    render(glyph, 1024).flatten({background: tileColor}),
  );
  await writeImage(
    `${IOS}/AppIcon.appiconset/icon-dark.png`,
    render(
      glyph.replace(/(?<=stroke=")[^"]+/g, palettes.dark['brand-ink']),
      1024,
    ),
  );
  const icon = {idiom: 'universal', platform: 'ios', size: '1024x1024'};
  writeAssetSet('AppIcon.appiconset', {
    images: [
      {...icon, filename: 'icon.png'},
      {...icon, ...IN_DARK, filename: 'icon-dark.png'},
    ],
  });

  const images = [];
  for (const scale of [1, 2, 3]) {
    const filename = `mark@${scale}x.png`;
    await writeImage(
      `${IOS}/LaunchMark.imageset/${filename}`,
      render(mark, LAUNCH_MARK_POINTS * scale),
    );
    images.push({idiom: 'universal', scale: `${scale}x`, filename});
  }
  writeAssetSet('LaunchMark.imageset', {images});

  writeColorSet('Page', 'page');
  writeColorSet('Accent', 'brand');
}

drawForAndroid().then(drawForIos);
