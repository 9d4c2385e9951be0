import { writeFile } from 'node:fs/promises'
import sharp, { type Sharp } from 'sharp'

const IOS = 'ios/Nabda/Images.xcassets'
const ANDROID = 'android/app/src/main/res'
const WHITE = '#FFFFFF'
const PINK = '#FF6B8E'

// The app's Mark component, scaled to a square of 100.
const WHEEL = 'M3,50 a47,47 0 1,0 94,0 a47,47 0 1,0 -94,0 Z'
const PULSE = 'M17,52 H34.3 L42.6,27.8 L56.5,74 L64.8,52 H83'
const STROKE = 6

const GLOW = `<radialGradient id="glow" cy="0.4" r="0.75">
  <stop stop-color="#8A1538"/><stop offset="1" stop-color="#0B0B0C"/>
</radialGradient>`
const SQUARE = `${GLOW}<rect width="100" height="100" fill="url(#glow)"/>`
const DISC = `${GLOW}<circle cx="50" cy="50" r="48" fill="url(#glow)"/>`
const BLACK = '<rect width="100" height="100"/>'

/** `share` is how much of the picture's width the mark takes. */
function mark(share: number, pulseColor = PINK): string {
  const inset = 50 - 50 * share
  return `<g transform="translate(${inset} ${inset}) scale(${share})" fill="none"
      stroke-width="${STROKE}" stroke-linecap="round" stroke-linejoin="round">
    <path d="${WHEEL}" stroke="${WHITE}"/><path d="${PULSE}" stroke="${pulseColor}"/>
  </g>`
}

function draw(pixels: number, shapes: string): Sharp {
  const size = `width="${pixels}" height="${pixels}" viewBox="0 0 100 100"`
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${shapes}</svg>`))
}

function vectorPath(data: string, color: string): string {
  return `<path android:pathData="${data}"
            android:strokeColor="${color}" android:strokeWidth="${STROKE}"
            android:strokeLineCap="round" android:strokeLineJoin="round" />`
}

function vectorDrawable(dp: number, share: number, pulseColor: string): string {
  return `<!-- Drawn by \`npm run icons\`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="100" android:viewportHeight="100">
    <group android:pivotX="50" android:pivotY="50" android:scaleX="${share}" android:scaleY="${share}">
        ${vectorPath(WHEEL, WHITE)}
        ${vectorPath(PULSE, pulseColor)}
    </group>
</vector>
`
}

const appIcon = `${IOS}/AppIcon.appiconset/icon`
const launcherPixels = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 }

await Promise.all([
  // The App Store refuses an icon that has an alpha channel.
  draw(1024, SQUARE + mark(0.68))
    .removeAlpha()
    .toFile(`${appIcon}.png`),
  draw(1024, mark(0.68)).toFile(`${appIcon}-dark.png`),
  draw(1024, BLACK + mark(0.68, WHITE))
    .removeAlpha()
    .toFile(`${appIcon}-tinted.png`),
  ...[2, 3].map((scale) =>
    draw(120 * scale, mark(1)).toFile(`${IOS}/Mark.imageset/mark@${scale}x.png`),
  ),

  // A launcher shows only the middle two thirds of an adaptive icon.
  writeFile(`${ANDROID}/drawable/ic_mark.xml`, vectorDrawable(108, 0.46, PINK)),
  draw(216, SQUARE).toFile(`${ANDROID}/drawable-nodpi/ic_glow.png`),
  writeFile(`${ANDROID}/drawable/ic_notice.xml`, vectorDrawable(24, 0.92, WHITE)),
  ...Object.entries(launcherPixels).map(([density, pixels]) =>
    draw(pixels, DISC + mark(0.66)).toFile(`${ANDROID}/mipmap-${density}/ic_launcher.png`),
  ),
])
