import { chromium } from '@playwright/test';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { colorsByScheme } from '../src/shared/theme/colors';
import { findChromium } from './findChromium';

// Derives every launcher, launch-screen and notification icon from assets/logo.svg.

const LOGO_SIZE = 48;
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/CoverTrail/Images.xcassets';
const LEGACY_ICON_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const GENERATED_NOTICE = 'Generated from assets/logo.svg by `npm run icons`.';

const [startColor, endColor] = colorsByScheme.light.gradients.header;
const logoPath = readFileSync('assets/logo.svg', 'utf8').match(/ d="([^"]+)"/)?.[1];

const writeOutput = (path: string, content: string | Buffer) => {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
};

/** A white logo, centered in a square of `viewportSize` logo units. */
const renderVectorDrawable = (sizeDp: number, viewportSize: number) => {
  const offset = (viewportSize - LOGO_SIZE) / 2;
  return `<!-- ${GENERATED_NOTICE} -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${viewportSize}"
    android:viewportHeight="${viewportSize}">
    <group android:translateX="${offset}" android:translateY="${offset}">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="${logoPath}" />
    </group>
</vector>
`;
};

const logoElement = `<path fill="#FFFFFF" fill-rule="evenodd" d="${logoPath}"/>`;

const renderIconPage = (cornerRadius: number) => `
  <body style="margin: 0">
    <svg viewBox="-12 -12 72 72" style="display: block; border-radius: ${cornerRadius}%;
      background: linear-gradient(135deg, ${startColor}, ${endColor})">${logoElement}</svg>
  </body>`;

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();

const writeIcon = async (path: string, size: number, cornerRadius: number) => {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(renderIconPage(cornerRadius));
  // The App Store rejects an icon with an alpha channel.
  writeOutput(path, await page.screenshot({ omitBackground: cornerRadius > 0 }));
};

await writeIcon(`${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`, 1024, 0);
for (const [density, size] of Object.entries(LEGACY_ICON_SIZES)) {
  await writeIcon(`${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher.png`, size, 22);
  await writeIcon(`${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher_round.png`, size, 50);
}
await browser.close();

writeOutput(
  `${ANDROID_DIRECTORY}/drawable/ic_launcher_foreground.xml`,
  renderVectorDrawable(108, 108),
);
writeOutput(
  `${ANDROID_DIRECTORY}/drawable/ic_launch_logo.xml`,
  renderVectorDrawable(112, LOGO_SIZE),
);
writeOutput(
  `${ANDROID_DIRECTORY}/drawable/ic_notification.xml`,
  renderVectorDrawable(24, LOGO_SIZE),
);
writeOutput(
  `${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo.svg`,
  `<svg xmlns="http://www.w3.org/2000/svg" width="112" height="112" viewBox="0 0 48 48">${logoElement}</svg>\n`,
);
writeOutput(
  'src/shared/ui/logoPath.ts',
  `// ${GENERATED_NOTICE}\nexport const LOGO_PATH =\n  '${logoPath}';\n`,
);
