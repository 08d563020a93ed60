import { readFileSync } from 'node:fs'

const DATA = new URL('data/', import.meta.url)

export interface Section {
  heading: string
  lines: string[]
}

/** Every data file has one shape: `# heading`, then one entry a line. `//` opens a comment line. */
export function readSections(path: string): Section[] {
  const sections: Section[] = []
  for (const raw of readFileSync(new URL(path, DATA), 'utf8').split('\n')) {
    const line = raw.trim()
    if (line.startsWith('#')) sections.push({ heading: line.slice(1).trim(), lines: [] })
    else if (line && !line.startsWith('//')) sections.at(-1)?.lines.push(line)
  }
  return sections
}
