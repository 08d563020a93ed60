import { spawnSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'
import { APP_ID, COLORS, LINK_SCHEME, PRODUCT_NAME } from '@musarok/domain/brand'
import { LANGUAGES } from '@musarok/domain/language'
import { XMLParser } from 'fast-xml-parser'
import plist from 'plist'
import sharp from 'sharp'
import { describe, expect, test } from 'vitest'
import xcode from 'xcode'

const at = (...parts) => path.resolve(import.meta.dirname, '../../src/mobile', ...parts)
const read = (...parts) => fs.readFileSync(at(...parts), 'utf8')
const { version, codegenConfig } = JSON.parse(read('package.json'))
const FONTS = ['Pretendard-Regular.otf', 'Pretendard-SemiBold.otf', 'Pretendard-Bold.otf']

describe('the Android project', () => {
  const MAIN = 'android/app/src/main'
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  })
  const { manifest } = parser.parse(read(MAIN, 'AndroidManifest.xml'), true)
  const { application } = manifest
  const resources = fs.readdirSync(at(MAIN, 'res'), { recursive: true }).map(String)

  const permissions = (node?) =>
    manifest['uses-permission']
      .filter((permission) => permission.node === node)
      .map(({ name }) => name.replace('android.permission.', ''))

  test('records through a microphone service, and asks for nothing more than it needs', () => {
    expect(application.service).toEqual({
      name: 'app.notifee.core.ForegroundService',
      exported: 'false',
      foregroundServiceType: 'microphone',
      replace: 'android:foregroundServiceType',
    })
    expect(permissions().sort()).toEqual([
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'VIBRATE',
    ])
    expect(permissions('remove')).toEqual(
      expect.arrayContaining(['SCHEDULE_EXACT_ALARM', 'WRITE_EXTERNAL_STORAGE'])
    )
  })

  test('keeps the queue out of backups and transfers', () => {
    expect(application.allowBackup).toBe('false')
    const file = `${application.dataExtractionRules.slice(1)}.xml`
    const rules = parser.parse(read(MAIN, 'res', file))['data-extraction-rules']
    for (const way of ['cloud-backup', 'device-transfer']) {
      expect(rules[way].exclude).toContainEqual({ domain: 'file', path: '.' })
    }
  })

  test("opens our scheme and the server's invite links", () => {
    expect(application.activity.launchMode).toBe('singleTask')
    expect(application.activity['intent-filter'].slice(1)).toMatchObject([
      { data: { scheme: LINK_SCHEME } },
      {
        autoVerify: 'true',
        data: { scheme: 'https', host: '${linkHost}', pathPrefix: '/invite/' },
      },
    ])
  })

  test('has every resource that it names', () => {
    const files = resources.filter((file) => file.endsWith('.xml')).map((file) => `res/${file}`)
    const texts = [...files, 'AndroidManifest.xml'].map((file) => read(MAIN, file))
    texts.forEach((text) => parser.parse(text, true))
    const xml = texts.join('')
    const defined = [
      ...resources.map((file) => `@${file.replace(/-.*\//, '/').replace(/\.\w+$/, '')}`),
      ...[...xml.matchAll(/<(\w+) name="(\w+)"/g)].map(([, kind, name]) => `@${kind}/${name}`),
    ]
    for (const name of [...xml.match(/@\w+\/\w+/g)!, '@drawable/ic_notification']) {
      expect(defined).toContain(name)
    }
    for (const text of [...Object.values(PRODUCT_NAME), COLORS.accent]) {
      expect(xml).toContain(`>${text}<`)
    }
  })

  test('finds the hoisted packages, and has no debug key for a release', () => {
    const gradle = read('android/app/build.gradle')
    const [, repository] = gradle.match(/repository = rootProject.file\("(.+)"\)/)!
    const packages = [...gradle.matchAll(/nodeModules, "(.+?)"/g)].map(([, file]) =>
      path.join(repository, 'node_modules', file.replace('%OS-BIN%', 'osx-bin'))
    )
    const plugins = read('android/settings.gradle').match(/(?<=includeBuild\(")[^"]+/g)!
    expect(packages).toHaveLength(5)
    expect([...packages, ...plugins].filter((file) => !fs.existsSync(at('android', file)))).toEqual(
      []
    )
    expect(gradle.match(/Pretendard-\w+\.otf/g)).toEqual(FONTS)
    expect(gradle).toContain(`applicationId "${APP_ID}"`)
    expect(gradle).not.toContain('signingConfigs.debug')
  })
})

describe('the iOS project', () => {
  const APP = 'ios/Musarok'
  const info = plist.parse(read(APP, 'Info.plist'))
  const project = xcode.project(at('ios/Musarok.xcodeproj/project.pbxproj')).parseSync()
  const { objects } = project.hash.project
  const byId = Object.assign({}, ...Object.values(objects))
  const all = (kind) => Object.values(objects[kind]).filter((entry) => entry.isa)
  const plain = (text) => (text.startsWith('"') ? JSON.parse(text) : text)
  const builtIn = (phase) =>
    all(phase)[0].files.map(({ value }) => plain(byId[byId[value].fileRef].name))

  test('records in the background, and opens our links', () => {
    expect(info).toMatchObject({
      UIBackgroundModes: ['audio'],
      CFBundleURLTypes: [{ CFBundleURLSchemes: [LINK_SCHEME] }],
      MusarokHost: '$(MUSAROK_HOST)',
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    })
    const entitlements = project.getBuildProperty('CODE_SIGN_ENTITLEMENTS', 'Release')
    expect(plist.parse(read('ios', entitlements))).toEqual({
      'com.apple.developer.associated-domains': ['applinks:$(MUSAROK_HOST)'],
    })
    expect(plain(project.getBuildProperty('PRODUCT_BUNDLE_IDENTIFIER', 'Release'))).toBe(APP_ID)
    expect(read('ios/Musarok.xcconfig')).toContain(`MARKETING_VERSION = ${version}\n`)
  })

  test.each(LANGUAGES)('names itself and explains each permission in %s', (language) => {
    const lines = read(APP, `${language}.lproj/InfoPlist.strings`).matchAll(/^"(\w+)" = "(.+)";$/gm)
    const { CFBundleDisplayName, ...reasons } = Object.fromEntries(
      [...lines].map((line) => line.slice(1))
    )
    expect(CFBundleDisplayName).toBe(PRODUCT_NAME[language])
    expect(reasons).toHaveProperty('NSMicrophoneUsageDescription')
    expect(Object.keys(reasons)).toEqual(Object.keys(info).filter((key) => /Usage/.test(key)))
    for (const reason of Object.values(reasons))
      expect(/[가-힣]/.test(reason)).toBe(language === 'ko')
  })

  test('declares the audio it collects and the disk check, and no tracking', () => {
    const privacy = plist.parse(read(APP, 'PrivacyInfo.xcprivacy'))
    expect(privacy.NSPrivacyTracking).toBe(false)
    expect(privacy.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
      NSPrivacyAccessedAPITypeReasons: ['E174.1'],
    })
    expect(
      privacy.NSPrivacyCollectedDataTypes.map((data) => data.NSPrivacyCollectedDataType)
    ).toContain('NSPrivacyCollectedDataTypeAudioData')
  })

  test('refers only to objects and files that exist', () => {
    const ids = JSON.stringify(objects).match(/\b[\dA-F]{24}\b/g)!
    expect(ids.filter((id) => !byId[id])).toEqual([])

    const files = all('PBXFileReference')
      .filter(({ sourceTree }) => plain(sourceTree) === '<group>')
      .map((file) => plain(file.path))
      // `pod install` writes these.
      .filter((file) => !file.startsWith('Target Support Files'))
    expect(files).toContain('Musarok/Info.plist')
    expect(files.filter((file) => !fs.existsSync(at('ios', file)))).toEqual([])
  })

  test('builds every source file, and ships the fonts, texts, splash and privacy manifest', () => {
    const sources = fs.readdirSync(at(APP)).filter((file) => /\.(swift|mm)$/.test(file))
    expect(builtIn('PBXSourcesBuildPhase').sort()).toEqual(sources.sort())
    expect(info.UIAppFonts).toEqual(FONTS)
    expect(builtIn('PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining([
        ...FONTS,
        'InfoPlist.strings',
        'PrivacyInfo.xcprivacy',
        `${info.UILaunchStoryboardName}.storyboard`,
      ])
    )
  })

  test('has an icon that the App Store accepts', async () => {
    const icon = await sharp(at(APP, 'Images.xcassets/AppIcon.appiconset/icon.png')).metadata()
    expect(icon).toMatchObject({ width: 1024, height: 1024, hasAlpha: false })
  })

  test.each([
    ['Debug', '', 0],
    ['Release', 'safety.musarok.kr', 0],
    ['Release', '', 1],
    ['Release', 'safety.example.com', 1],
    ['Release', 'https://safety.musarok.kr', 1],
    ['Release', '192.168.0.10', 1],
  ])('a %s build for the host %j exits with %i', (CONFIGURATION, MUSAROK_HOST, exitCode) => {
    const phase = all('PBXShellScriptBuildPhase').find(({ name }) => name.includes('server host'))
    const env = {
      PATH: process.env.PATH,
      CONFIGURATION,
      MUSAROK_HOST,
      SRCROOT: at('ios'),
      PODFILE_DIR: at('ios'),
      REACT_NATIVE_PATH: at('../../node_modules/react-native'),
    }
    const { status, stderr } = spawnSync('bash', ['-c', plain(phase.shellScript)], { env })
    expect(status).toBe(exitCode)
    expect(stderr.includes('MUSAROK_HOST')).toBe(exitCode === 1)
  })
})

test.each(Object.entries(codegenConfig.ios.modulesProvider))(
  '%s is written for each method of its spec',
  (name, className) => {
    const methods = read(`specs/Native${name}.ts`).match(/(?<=^ {2})\w+(?=\()/gm)!
    for (const method of methods) {
      expect(read(`ios/Musarok/${className}.mm`)).toMatch(
        new RegExp(`^- \\(.+\\)${method}\\b`, 'm')
      )
      if (name === 'AppStore') continue
      expect(read(`android/app/src/main/java/kr/musarok/app/${className}.kt`)).toContain(
        `override fun ${method}(`
      )
    }
  }
)
