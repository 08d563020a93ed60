import { stemmer } from 'stemmer'
import { dataPaths, once, readData } from '../dataFiles'
import type { Token } from '../token'

const stems = once(() => {
  const text = [...dataPaths('corpus/en/'), 'glossary/en.txt', 'verbs/en.txt'].map(readData)
  const words = text
    .join('\n')
    .replace(/^P .*$/gm, '')
    .match(/\b[a-z]+\b/g)
  return new Set([...new Set(words)].map((word) => stemmer(word)))
})

/** Meetings use this word in lower case, and elsewhere than in talk of someone's health. */
export const isEveryday = ({ content, stems: [stem = ''] }: Token): boolean =>
  !content || stem.split('-').every((part) => stems().has(part) || stems().has(stemmer(part)))
