const NARROW = new Set(" .,:;!|'ijlI()[]ftr")
const BROAD = new Set('mwMW@%&')

/** In ems, and rather too wide than too narrow: the reader's computer chooses the typeface. */
function widthOfLetter(letter: string): number {
  // Hangul, Chinese, symbols, and the broadest Cyrillic letters.
  if (letter >= '\u0370') return letter.length > 1 ? 1.4 : 1
  if (NARROW.has(letter)) return 0.37
  if (BROAD.has(letter)) return 1
  return (letter >= 'a' && letter <= 'z') || (letter >= '-' && letter <= '9') ? 0.6 : 0.76
}

function widthOf(text: string): number {
  let width = 0
  for (const letter of text) width += widthOfLetter(letter)
  return width
}

/** The lines that `text` takes in a cell that is `ems` wide. Joined, they are the text again. */
export function wrap(text: string, ems: number): string[] {
  const lines: string[] = []
  let line = ''
  let used = 0

  function endLine(): void {
    lines.push(line)
    line = ''
    used = 0
  }

  function add(piece: string, width: number): void {
    if (line !== '' && used + width > ems) endLine()
    line += piece
    used += width
  }

  for (const word of text.match(/[^ \n]+|[ \n]/g) ?? []) {
    const width = widthOf(word)
    if (word === '\n') {
      line += word
      endLine()
    } else if (width <= ems) {
      add(word, width)
    } else {
      if (line !== '') endLine()
      for (const letter of word) add(letter, widthOfLetter(letter))
    }
  }
  if (line !== '') endLine()
  return lines
}
