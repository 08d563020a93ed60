/** As long as the keys that `search_keys` writes in the database. */
const KEY_LENGTH = 10
const PIECES = new RegExp(`.{1,${KEY_LENGTH}}`, 'gu')

const quoted = (key: string): string => `'${key.replace(/['\\]/g, '$&$&')}'`

/** A tsquery for the organisation's documents that hold every word; nothing when there is no word. */
export function searchQuery(orgId: string, search: string): string | undefined {
  const words = search.normalize('NFKC').match(/\S+/g)
  return words ? [quoted(` ${orgId}`), ...words.map(wordQuery)].join(' & ') : undefined
}

function wordQuery(word: string): string {
  const spellings = [containing(word)]
  // A Korean compound is written both with and without its space: 안전난간, 안전 난간.
  if (/^[가-힣]+$/.test(word) && word.length <= KEY_LENGTH) {
    for (let cut = 2; cut <= word.length - 2; cut++)
      spellings.push(`${quoted(word.slice(0, cut))} & ${containing(word.slice(cut))}`)
  }
  return `(${spellings.join(' | ')})`
}

function containing(word: string): string {
  const pieces = word.match(PIECES) ?? []
  // A short last piece would match nearly everything, so it reaches back to a key's full length.
  const last = [...word].slice(-KEY_LENGTH).join('')
  return [...pieces.slice(0, -1), last].map((piece) => `${quoted(piece)}:*`).join(' & ')
}
