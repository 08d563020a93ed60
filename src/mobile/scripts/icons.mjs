// Draws the app icons of both systems from assets/mark.svg: one rectangle and one stroked path.
import { mkdir, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import sharp from 'sharp'

const SIDE = 96
const mark = await readFile('assets/mark.svg', 'utf8')
const attribute = (name) => mark.match(new RegExp(` ${name}="([^"]+)"`))[1]

async function writeVector(file, { dp, scale, ground = '' }) {
  const target = path.join('android/app/src/main/res', file)
  await mkdir(path.dirname(target), { recursive: true })
  await writeFile(
    target,
    `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp"
    android:viewportWidth="${SIDE}" android:viewportHeight="${SIDE}">${ground}
    <group android:pivotX="${SIDE / 2}" android:pivotY="${SIDE / 2}" android:scaleX="${scale}" android:scaleY="${scale}">
        <path android:pathData="${attribute('d')}"
            android:strokeColor="${attribute('stroke')}" android:strokeWidth="${attribute('stroke-width')}" android:strokeLineCap="round" />
    </group>
</vector>
`
  )
}

// A launcher shows only the middle two thirds of an adaptive icon.
await writeVector('drawable/ic_launcher_foreground.xml', { dp: 108, scale: 0.7 })
await writeVector('drawable/ic_notification.xml', { dp: 24, scale: 1.4 })
// Android 7 has no adaptive icons.
await writeVector('mipmap-anydpi/ic_launcher.xml', {
  dp: 48,
  scale: 1,
  ground: `\n    <path android:pathData="M2,48a46,46 0 1 0 92,0a46,46 0 1 0 -92,0" android:fillColor="${attribute('fill')}" />`,
})

// iOS rounds the corners itself, and the App Store refuses transparency.
await sharp(Buffer.from(mark.replace(/ rx="[^"]+"/, '')))
  .resize(1024)
  .removeAlpha()
  .toFile('ios/Musarok/Images.xcassets/AppIcon.appiconset/icon.png')
