import { textOf, type Token } from '../token'
import { isEveryday } from './vocabulary'
import { englishWords } from './words'

/** With more words than these for each mark, a sentence is several that lost their full stops. */
const RUN_ON_WORDS = 14

const isCapitalised = ({ text }: Token): boolean => /^(?:[A-Z][a-z]|A$)/.test(text)

function endsSentence(word: Token, next: Token | undefined, later: Token | undefined): boolean {
  if (word.mark || !next || !isCapitalised(next)) return false
  if (!next.content) return next.text !== 'A' || word.category === undefined
  if (isCapitalised(word) || /^(?:article|preposition|your|and|or|so|but|if|be)$/.test(word.tag))
    return false
  return (
    isEveryday(next) ||
    next.tag === 'its' ||
    /^(?:is|has|was|had|got|\w+ed)$/.test(later?.text ?? '')
  )
}

/** Puts full stops back where only a capital letter shows that a sentence begins. */
export function repairEnglish(sentences: string[]): string[] {
  return sentences.map((sentence) => {
    const words = englishWords(sentence)
    if (words.length <= RUN_ON_WORDS * Math.max(1, words.filter(({ mark }) => mark).length))
      return sentence
    const stopped = words.map((word, index) =>
      endsSentence(word, words[index + 1], words[index + 2]) ? { ...word, mark: '.' } : word
    )
    return textOf(stopped) === textOf(words) ? sentence : textOf(stopped)
  })
}
