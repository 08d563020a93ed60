import { matchKey } from '@musarok/domain/text'
import { memoize } from 'es-toolkit'

const MASK = '○○○'

/** Whether letters that spell a name are one, judged by what stands before and after them. */
type Rule = (before: string, found: string, after: string) => boolean

const NO_RULES: Rule[] = []

const TITLE =
  /^ ?(?:씨|님|형님|반장|팀장|조장|소장|기사|과장|차장|부장|대리|주임|[형군](?:[이은도]|(?![가-힣])))/
const PERSON_PARTICLE = /^(?:이?(?:한테|에게)|께서|이?[가는도를랑](?![가-힣])|[이은을](?![가-힣]))/
const ALPHABETIC = /[\p{sc=Latin}\p{sc=Cyrillic}]/u
const HANGUL = /[가-힣]/

const anywhere: Rule = () => true
const titled: Rule = (before, _, after) => !/\p{L}/u.test(before) && TITLE.test(after)
const addressed: Rule = (before, found, after) =>
  titled(before, found, after) || (!HANGUL.test(before) && PERSON_PARTICLE.test(after))
const koreanWord: Rule = (before, found, after) =>
  addressed(before, found, after) || (!HANGUL.test(before) && /^[의와과]?(?![가-힣])/.test(after))
const word: Rule = (before, _, after) => !ALPHABETIC.test(before + after.charAt(0))
const capitalised: Rule = (before, found, after) =>
  word(before, found, after) && /^\p{Lu}/u.test(found)

/** Also without accents, since Đức is often typed as Duc. */
const fold = (letter: string): string =>
  matchKey(letter)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace('đ', 'd')

/** The shorter a name, the likelier it is an ordinary word too, and the more must show it a name. */
function ruleFor(key: string, isWhole: boolean): Rule {
  if ([...key].length < 2 || !/\p{L}/u.test(key)) return titled
  if (ALPHABETIC.test(key)) return isWhole ? word : capitalised
  return HANGUL.test(key) && key.length === 2 ? koreanWord : anywhere
}

/**
 * Hides these people's names in a text: the whole name, a part of it, and a Korean given name or
 * surname where it is used of a person. Its time does not grow with the number of names.
 */
export function createMask(names: string[]): (text: string) => string {
  const foldLetter = memoize(fold)
  const keyOf = (text: string): string => [...text].map((letter) => foldLetter(letter)).join('')
  // Every beginning of a name is a key, so that a search ends at the first letter that fits none.
  const rules = new Map<string, Rule[]>()

  function add(key: string, rule: Rule): void {
    for (let length = 1; length <= key.length; length++)
      if (!rules.has(key.slice(0, length))) rules.set(key.slice(0, length), NO_RULES)
    const known = rules.get(key)
    if (known && !known.includes(rule)) rules.set(key, [...known, rule])
  }

  for (const name of names) {
    add(keyOf(name), ruleFor(keyOf(name), true))
    // Namesakes are told apart as 김민수A or 김민수(철근), so a change of script ends a part too.
    const parts =
      name.replace(/\(.*?\)/g, ' ').match(/[가-힣]+|(?:(?![가-힣])[\p{L}\p{M}])+/gu) ?? []
    for (const key of parts.map(keyOf)) {
      add(key, ruleFor(key, false))
      if (!/^[가-힣]{3,4}$/.test(key)) continue
      add(key.slice(-2), addressed)
      add(key.slice(0, -2), titled)
    }
  }

  /** Where the longest name that begins at `start` ends, or `start` when none does. */
  function endOfName(letters: string[], start: number): number {
    let longest = start
    let key = ''
    for (let end = start + 1; end <= letters.length; end++) {
      const next = foldLetter(letters[end - 1] ?? '')
      key += next
      const candidates = rules.get(key)
      if (!candidates) break
      if (next === '' || candidates.length === 0) continue
      const found = letters.slice(start, end).join('')
      const after = letters.slice(end, end + 4).join('')
      if (candidates.some((rule) => rule(letters[start - 1] ?? '', found, after))) longest = end
    }
    return longest
  }

  return (text) => {
    const letters = [...text]
    let masked = ''
    for (let index = 0; index < letters.length;) {
      const end = endOfName(letters, index)
      masked += end > index ? MASK : letters[index]
      index = Math.max(end, index + 1)
    }
    return masked
  }
}
