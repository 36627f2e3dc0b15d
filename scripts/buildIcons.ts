// Renders every launcher icon and splash logo from assets/icon.svg.
import {mkdirSync, readFileSync} from 'node:fs';
import {dirname} from 'node:path';
import sharp, {type Sharp} from 'sharp';

const ICON_SVG = readFileSync('assets/icon.svg');
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/WorldCityGuide/Images.xcassets';

const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [2, 3];
const IOS_ICON_PX = 1024;

const CANVAS_DP = 108;
const VISIBLE_DP = 72;
const LEGACY_ICON_DP = 48;
const SPLASH_LOGO_DP = 128;
const ANDROID_SPLASH_CANVAS_DP = 288;

/** Renders the whole canvas without the SVG elements that `hiddenSelector` matches. */
function renderLayer(sizePx: number, hiddenSelector: string): Sharp {
  const stylesheet = `${hiddenSelector} {display: none}`;
  return sharp(ICON_SVG, {svg: {stylesheet}}).resize(sizePx);
}

/** Renders the part of the canvas that a launcher shows. */
function renderSquareIcon(sizePx: number): Sharp {
  const marginPx = (sizePx * (CANVAS_DP - VISIBLE_DP)) / VISIBLE_DP / 2;
  return sharp(ICON_SVG)
    .resize(sizePx + 2 * marginPx)
    .extract({left: marginPx, top: marginPx, width: sizePx, height: sizePx});
}

function renderRoundIcon(sizePx: number): Sharp {
  const mask = `<svg width="${sizePx}" height="${sizePx}"><circle cx="50%" cy="50%" r="50%"/></svg>`;
  return renderSquareIcon(sizePx).composite([
    {input: Buffer.from(mask), blend: 'dest-in'},
  ]);
}

async function renderAndroidSplashLogo(scale: number): Promise<Sharp> {
  const logo = await renderRoundIcon(SPLASH_LOGO_DP * scale).toBuffer();
  const marginPx = ((ANDROID_SPLASH_CANVAS_DP - SPLASH_LOGO_DP) / 2) * scale;
  return sharp(logo).extend({
    top: marginPx,
    right: marginPx,
    bottom: marginPx,
    left: marginPx,
    background: 'transparent',
  });
}

async function writePng(path: string, image: Sharp): Promise<void> {
  mkdirSync(dirname(path), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(path);
}

async function writeAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const canvasPx = CANVAS_DP * scale;
    const launcherImages = {
      // Android 7 has no adaptive icons.
      ic_launcher: renderRoundIcon(LEGACY_ICON_DP * scale),
      ic_launcher_background: renderLayer(canvasPx, '#foreground'),
      ic_launcher_foreground: renderLayer(canvasPx, '#background'),
      ic_launcher_monochrome: renderLayer(canvasPx, '#background, #sky'),
    };
    for (const [name, image] of Object.entries(launcherImages)) {
      await writePng(
        `${ANDROID_DIRECTORY}/mipmap-${density}/${name}.png`,
        image,
      );
    }
    await writePng(
      `${ANDROID_DIRECTORY}/drawable-${density}/splash_logo.png`,
      await renderAndroidSplashLogo(scale),
    );
  }
}

async function writeIosImages(): Promise<void> {
  // The App Store rejects an icon with an alpha channel. Xcode derives the smaller sizes.
  await writePng(
    `${IOS_DIRECTORY}/AppIcon.appiconset/icon.png`,
    renderSquareIcon(IOS_ICON_PX).removeAlpha(),
  );
  for (const scale of IOS_SCALES) {
    await writePng(
      `${IOS_DIRECTORY}/SplashLogo.imageset/logo@${scale}x.png`,
      renderRoundIcon(SPLASH_LOGO_DP * scale),
    );
  }
}

writeAndroidImages().then(writeIosImages);
