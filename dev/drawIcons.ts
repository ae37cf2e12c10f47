/** Redraws every app, launch and web icon from the mark: `npm run icons`. */
import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { PNG } from 'pngjs';

const MARK = readFileSync('src/assets/mark.svg', 'utf8');
const GROUND = /<rect[^>]* fill="(.+?)"/.exec(MARK)?.[1];
const DOTS = [...MARK.matchAll(/<circle cx="(.+?)" cy="(.+?)" r="(.+?)"/g)]
  .map(([, x, y, r]) => {
    const across = 2 * Number(r);
    return `M${x},${y}m-${r},0a${r},${r} 0 1,0 ${across},0a${r},${r} 0 1,0 -${across},0z`;
  })
  .join('');

const IOS = 'ios/Celerate/Images.xcassets';
const ANDROID = 'android/app/src/main/res';
const LAUNCHER_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

const svg = (body: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="172" height="172" viewBox="0 0 100 100">${body}</svg>\n`;

function tile({ scale = 1, corner = 0, margin = 0 } = {}) {
  const side = 100 - 2 * margin;
  return svg(
    `<rect x="${margin}" y="${margin}" width="${side}" height="${side}" rx="${corner}" fill="${GROUND}"/>` +
      `<path transform="translate(50 50) scale(${scale}) translate(-50 -50)" d="${DOTS}"/>`,
  );
}

const png = (source: string, size: number) =>
  new Resvg(source, { fitTo: { mode: 'width', value: size } }).render().asPng();

/** The App Store refuses an icon that has an alpha channel. */
const withoutAlpha = (image: Buffer) => PNG.sync.write(PNG.sync.read(image), { colorType: 2 });

const vectorDrawable = (dp: number, scale: number, color: string) =>
  `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group android:pivotX="50" android:pivotY="50" android:scaleX="${scale}" android:scaleY="${scale}">
        <path android:fillColor="${color}" android:pathData="${DOTS}" />
    </group>
</vector>
`;

function write(path: string, content: string | Buffer) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

write('web/public/favicon.svg', MARK);
write('web/public/icon-192.png', png(MARK, 192));
write('web/public/icon-512.png', png(MARK, 512));
write('web/public/icon-maskable-512.png', png(tile({ scale: 0.76 }), 512));
write('web/public/apple-touch-icon.png', png(tile(), 180));

write(`${IOS}/AppIcon.appiconset/AppIcon.png`, withoutAlpha(png(tile(), 1024)));
write(`${IOS}/LaunchMark.imageset/LaunchMark.svg`, svg(`<path d="${DOTS}"/>`));

// A launcher shows only the middle two thirds of an adaptive icon, often as a circle.
write(`${ANDROID}/drawable/ic_launcher_foreground.xml`, vectorDrawable(108, 0.6, '#000000'));
write(`${ANDROID}/drawable/ic_notification.xml`, vectorDrawable(24, 1.4, '#FFFFFF'));
for (const [density, size] of Object.entries(LAUNCHER_SIZES)) {
  const launcher = (corner: number) => png(tile({ scale: 0.84, corner, margin: 4 }), size);
  write(`${ANDROID}/mipmap-${density}/ic_launcher.png`, launcher(20));
  write(`${ANDROID}/mipmap-${density}/ic_launcher_round.png`, launcher(46));
}
