import fs from 'node:fs'
import { pathToFileURL } from 'node:url'
import sharp from 'sharp'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { launch, SYSTEMS } from './phone'

async function photoAt(path, width = 400, height = 300, orientation = 1) {
  await sharp({ create: { width, height, channels: 3, background: 'green' } })
    .withMetadata({ orientation })
    .toFile(path)
  return { uri: pathToFileURL(path).href }
}

describe.each(SYSTEMS)('on %s', (os) => {
  test('photos become upright JPEGs of at most 1600 px with no metadata', async () => {
    const { device, pickers, cache } = await launch(os)
    const assets = [
      await photoAt(`${cache}/large.jpg`, 2000, 1000, 6),
      await photoAt(`${cache}/small.png`),
      await photoAt(`${cache}/over-the-limit.jpg`),
    ]
    pickers.images.launchImageLibrary.mockResolvedValue({ assets })

    const kept = []
    for (const { name } of await device.photos.pick('gallery', 2)) {
      const bytes = Buffer.from(await device.files.readBase64(name), 'base64')
      const { format, width, height, exif } = await sharp(bytes).metadata()
      kept.push({ format, width, height, exif })
    }
    expect(kept).toEqual([
      { format: 'jpeg', width: 800, height: 1600 },
      { format: 'jpeg', width: 400, height: 300 },
    ])
    expect(fs.readdirSync(cache)).toEqual([])
  })

  test('cancelling picks nothing, and a full document opens no picker', async () => {
    const { device, pickers } = await launch(os)
    expect(await device.photos.pick('camera', 1)).toEqual([])
    expect(await device.filePicker.pick('roster')).toBeUndefined()
    expect(await device.photos.pick('gallery', 0)).toEqual([])
    expect(pickers.images.launchImageLibrary).not.toHaveBeenCalled()
  })

  test('a picked file is copied under a safe name, with its real size', async () => {
    const { device, pickers, root } = await launch(os)
    const title = '아침 조회 #1.M4A'
    const uri = pathToFileURL(`${root}/${title}`).href
    pickers.documents.pick.mockResolvedValue([
      { uri, name: title, type: 'audio/mp4', nativeType: 'audio/mp4', size: null },
    ])
    await expect(device.filePicker.pick('audio')).rejects.toThrow('No such file')

    fs.writeFileSync(`${root}/${title}`, 'sound')
    const picked = await device.filePicker.pick('audio')
    expect(picked).toMatchObject({ title, mimeType: 'audio/mp4', bytes: 5 })
    expect(picked?.name).toMatch(/^[\da-f-]{36}\.m4a$/)
    expect(await device.files.list()).toEqual([picked?.name])
  })
})

test("Android keeps a photo's own time, and never deletes the user's original", async () => {
  const { device, pickers, root } = await launch('android')
  const original = await photoAt(`${root}/original.jpg`)
  const stamps = ['2027-01-04T07:05:00.000+0900', '0002-11-30T00:00:00.000+0900']
  const assets = stamps.map((timestamp) => ({ ...original, timestamp }))
  pickers.images.launchImageLibrary.mockResolvedValue({ assets })

  const pickedAt = Date.now()
  const [stamped, unset] = await device.photos.pick('gallery', 10)
  expect(stamped.takenAt).toBe('2027-01-03T22:05:00.000Z')
  expect(Date.parse(unset.takenAt)).toBeGreaterThanOrEqual(pickedAt)
  expect(fs.existsSync(`${root}/original.jpg`)).toBe(true)
})

test('a refused camera or an unreadable photo is an error, and leaves no file', async () => {
  const { device, pickers, cache } = await launch('android')
  pickers.images.launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' })
  await expect(device.photos.pick('camera', 1)).rejects.toThrow('camera_unavailable')

  const assets = [await photoAt(`${cache}/good.jpg`), { uri: pathToFileURL(`${cache}/gone`).href }]
  pickers.images.launchImageLibrary.mockResolvedValue({ assets })
  await expect(device.photos.pick('gallery', 10)).rejects.toThrow()
  expect(await device.files.list()).toEqual([])
})

test.each(['Asia/Seoul', 'America/Los_Angeles'])(
  'the date picker keeps the day in %s',
  async (zone) => {
    vi.stubEnv('TZ', zone)
    onTestFinished(() => void vi.unstubAllEnvs())
    const { DatePicker } = (await launch('ios')).device
    const onPick = vi.fn()
    const { props } = DatePicker({ value: '2027-01-01', labels: {}, onPick })

    expect(props.date).toEqual(new Date(2027, 0, 1))
    props.onConfirm(new Date(2027, 5, 30, 0, 5))
    props.onConfirm(new Date(2027, 5, 30, 23, 55))
    expect(onPick.mock.calls).toEqual([['2027-06-30'], ['2027-06-30']])
  }
)
