// Draws the launcher, launch screen and notification icons of both platforms from the Headrace mark.
import { writeFileSync } from 'node:fs';
import sharp from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Headrace/Images.xcassets';
const ANDROID_ICON_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const LAUNCH_ICON_POINTS = 96;

/** Three waves in a 48 x 48 box. */
const MARK_PATH = [14, 24, 34].map(y => `M6 ${y}q4.5-5 9 0t9 0t9 0t9 0`).join('');
const MARK_STROKE_WIDTH = 4;
const MARK_COLOR = '#34D399';

function renderIcon(size: number, cornerRadius: number) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 64 64">
    <linearGradient id="background" x2="1" y2="1"><stop stop-color="#0F3A30"/><stop offset="1" stop-color="#041D17"/></linearGradient>
    <rect width="64" height="64" rx="${cornerRadius}" fill="url(#background)"/>
    <path transform="translate(8 8)" d="${MARK_PATH}" fill="none" stroke="${MARK_COLOR}" stroke-width="${MARK_STROKE_WIDTH}" stroke-linecap="round"/>
  </svg>`;
  return sharp(Buffer.from(svg));
}

function writeVectorDrawable(name: string, sizeDp: number, padding: number, color: string): void {
  const viewportSize = 48 + 2 * padding;
  writeFileSync(
    `${ANDROID_RESOURCES}/drawable/${name}.xml`,
    `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${viewportSize}"
    android:viewportHeight="${viewportSize}">
    <group android:translateX="${padding}" android:translateY="${padding}">
        <path
            android:pathData="${MARK_PATH}"
            android:strokeColor="${color}"
            android:strokeLineCap="round"
            android:strokeWidth="${MARK_STROKE_WIDTH}" />
    </group>
</vector>
`,
  );
}

async function generateIcons(): Promise<void> {
  writeVectorDrawable('ic_launcher_foreground', 108, 26, MARK_COLOR);
  writeVectorDrawable('ic_notification', 24, 0, '#FFFFFF');
  for (const [density, size] of Object.entries(ANDROID_ICON_SIZES)) {
    await renderIcon(size, 14).toFile(`${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`);
  }
  // The App Store refuses an icon with an alpha channel; iOS rounds the corners itself.
  await renderIcon(1024, 0).removeAlpha().toFile(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`);
  for (const scale of [2, 3]) {
    await renderIcon(LAUNCH_ICON_POINTS * scale, 14).toFile(
      `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    );
  }
}

void generateIcons();
