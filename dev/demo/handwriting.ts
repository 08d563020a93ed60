import { padPoint, PAD, type Point, type Strokes } from '@musarok/domain/signing/strokes'
import { disassembleCompleteCharacter } from 'es-hangul'
import type { Random } from './random'

/** Strokes between slashes, each a row of points `xy` on a grid from 0 to 9. */
// prettier-ignore
const LETTERS: Record<string, string> = {
  ㄱ: '11 81 75 39', ㄴ: '20 28 98', ㄷ: '81 11 18 98', ㄹ: '10 80 74 14 19 99', ㅁ: '11 28/11 81 78 28',
  ㅂ: '10 29/80 89 29/25 85', ㅅ: '50 45 09/44 99', ㅇ: '51 22 15 28 59 88 95 82 40', ㅈ: '11 81 09/45 99',
  ㅊ: '30 60/13 83 09/46 99', ㅋ: '11 81 59/15 75', ㅌ: '11 81/84 14 19 99', ㅍ: '11 81/32 38/72 68/09 99',
  ㅎ: '30 60/02 92/54 25 28 59 88 85 44',
  ㅏ: '70 79/74 94', ㅐ: '61 68/64 84/80 89', ㅑ: '70 79/73 93/76 96', ㅓ: '54 84/80 89', ㅔ: '54 74/71 78/90 99',
  ㅕ: '53 83/56 86/80 89', ㅖ: '53 73/56 76/71 78/90 99', ㅣ: '80 89',
  ㅗ: '45 48/08 88', ㅛ: '36 38/66 68/08 88', ㅜ: '07 87/47 49', ㅠ: '07 87/37 29/67 69', ㅡ: '08 88',
}

type Box = [left: number, top: number, width: number, height: number]

function letter(name: string, [left, top, width, height]: Box): Strokes {
  const pointOf = ([x, y]: string): Point => [
    left + (Number(x) / 9) * width,
    top + (Number(y) / 9) * height,
  ]
  return LETTERS[name]?.split('/').map((stroke) => stroke.split(' ').map(pointOf)) ?? []
}

/** In a square of 1 that begins at `x`. */
function syllable(character: string, x: number): Strokes {
  const parts = disassembleCompleteCharacter(character)
  if (!parts) return []
  const { choseong, jungseong, jongseong } = parts
  const height = jongseong ? 0.62 : 0.95
  const hasVowelBelow = /[ㅗㅛㅜㅠㅡ]/.test(jungseong)
  const first: Box = hasVowelBelow
    ? [x + 0.15, 0, 0.55, height * 0.55]
    : [x, height * 0.12, 0.52, height * 0.72]
  return [
    ...letter(choseong, first),
    ...[...jungseong].flatMap((vowel) => letter(vowel, [x, 0, 1, height])),
    ...letter(jongseong, [x + 0.25, 0.7, 0.62, 0.35]),
  ]
}

/** A loop for each letter, tall at the start of a word, and a line under it all. */
function flourish(name: string, random: Random): Strokes {
  const loops = Math.min(8, Math.max(5, name.length))
  const heights = Array.from({ length: loops }, (_, loop) =>
    loop === 0 || random.chance(0.25) ? 0.45 : random.between(0.1, 0.22)
  )
  const line = heights.flatMap((height, loop) =>
    Array.from({ length: 12 }, (_, step): Point => {
      const angle = (step / 12) * 2 * Math.PI
      const x = ((loop + step / 12) * 3) / loops + 0.16 * Math.sin(angle)
      return [x, 0.9 - height * (1 - Math.cos(angle))]
    })
  )
  return [line, letter('ㅡ', [0, 0.2, 3.4, 1]).flat()]
}

/** A name as a finger writes it on the pad: slanted, uneven, and never twice the same. */
export function handwrite(name: string, random: Random): Strokes {
  const written = [...name].flatMap((character, index) => syllable(character, index * 1.08))
  const [slant, rise] = [random.between(0, 0.3), random.between(-0.02, 0.1)]
  const wobble = (): number => random.between(-5, 5)
  return (written.length > 0 ? written : flourish(name, random)).map((stroke) =>
    stroke.map(([x, y]) =>
      padPoint(
        80 + 140 * (x - slant * y) + wobble(),
        130 + 160 * (y - rise * x) + wobble(),
        PAD.width
      )
    )
  )
}
