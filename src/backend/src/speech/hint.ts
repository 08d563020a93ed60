import type { Language, Translated } from '@musarok/domain/language'

/** A longer list helps each of its terms less, and takes room from what is said. */
const MOST_CHARACTERS: Record<Language, number> = { ko: 130, en: 400 }

/** The model goes on in the style of its hint. With none, or a bare list, it often drops the punctuation. */
const WHOLE_SENTENCES: Translated = {
  ko: '다들 들리세요? 네, 계속하겠습니다.',
  en: 'Can everyone hear me? Good, let us go on.',
}

/** The text that a recogniser takes as said just before the audio. */
export function hintOf(terms: string[], language: Language): string {
  const kept: string[] = []
  for (const term of terms) {
    // `<|…|>` would be read as one of the model's commands.
    const plain = term
      .normalize()
      .replace(/[<|>\s]+/g, ' ')
      .trim()
    if (plain && [...kept, plain].join(', ').length <= MOST_CHARACTERS[language]) kept.push(plain)
  }
  return kept.length > 0
    ? `${kept.join(', ')}. ${WHOLE_SENTENCES[language]}`
    : WHOLE_SENTENCES[language]
}
