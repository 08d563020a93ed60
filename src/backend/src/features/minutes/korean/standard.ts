import { josa } from 'es-hangul'
import { glossaryOf } from '../glossary'
import { textOf } from '../token'
import { koreanDigits } from './numbers'
import { koreanWords, type Word } from './words'

const PAIRS = ['으로/로', '이나/나', '이랑/랑', '이/가', '을/를', '은/는', '와/과'] as const

/** Joins a particle to a noun in the form that the noun's last sound asks for. */
export function withParticle(noun: string, particle: string): string {
  for (const pair of /[가-힣]$/.test(noun) ? PAIRS : []) {
    const form = pair.split('/').find((candidate) => particle.startsWith(candidate))
    if (form) return josa(noun, pair) + particle.slice(form.length)
  }
  return noun + particle
}

function standardWord({ text, noun, particle, stems }: Word): string {
  const standard = stems.map((stem) => glossaryOf('ko').get(stem)?.standard ?? stem).join('')
  if (!noun || standard === noun) return text
  return particle ? withParticle(standard, particle) : standard + text.slice(noun.length)
}

/** A recogniser often runs a negation into its verb, where it would go unseen. */
const spaceNegations = (text: string): string =>
  text
    .replace(
      /(?<=[가-힣]지)(?=마[세라십시이소쇼요]|말[고구아어라랍자것]|맙시|않|못[하해합]|마(?![가-힣]))/g,
      ' '
    )
    .replace(/(?<![가-힣])([가-힣]*(?:면|서는))?안(?=[돼되됩된됨])/g, '$1 안 ')
    .replace(/말것/g, '말 것')
    .replace(/(?<=[가-힣]는)(?=(?:거|것|게|사고)[는도요가]?(?![가-힣]))/g, ' ')
    .replace(/(?<=[할될을갈올릴질낄일칠길울들열쓸])(?=때|수(?:가|도)? ?[있없])/g, ' ')
    .replace(/(?<= 수[가도]?)(?=[있없])/g, ' ')

/** These short forms are also other verbs: 장갑 끼다 is to wear, and 비다 is to be empty. */
const spellInjuries = (text: string): string =>
  text
    .replace(/(?<=(?:다가|사이에|틈에) )끼는/g, '끼이는')
    .replace(/(?<=(?:다가|사이에|틈에) )낄(?= 수| 위험)/g, '끼일')
    .replace(/(?<=(?:손가락|손바닥|손등|손목) )빈다/g, '벤다')
    .replace(/(?<=(?:손가락|손바닥|손등|손목|에 손) )비(?=[어는기])/g, '베')

/** Speech with its numbers as digits and its slang as standard terms. */
export function standardKorean(text: string): string {
  const words = koreanWords(koreanDigits(spellInjuries(spaceNegations(text))))
  return textOf(words.map((word) => ({ text: standardWord(word), mark: word.mark })))
}
