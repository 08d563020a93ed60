import { readdirSync, readFileSync } from 'node:fs'
import type { Language } from '@musarok/domain/language'

const DATA = new URL('data/', import.meta.url)

export interface Section {
  heading: string
  lines: string[]
}

/** The paths of all data files under a folder, in a fixed order. */
export function dataPaths(folder = ''): string[] {
  return readdirSync(new URL(folder, DATA), { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.txt'))
    .sort()
    .map((name) => folder + name)
}

export function readData(path: string): string {
  return readFileSync(new URL(path, DATA), 'utf8').normalize('NFC')
}

/** Every data file has one shape: `# heading`, then its lines. `//` opens a comment line. */
export function readSections(path: string): Section[] {
  const sections: Section[] = []
  for (const raw of readData(path).split('\n')) {
    const line = raw.trim()
    if (line.startsWith('#')) sections.push({ heading: line.slice(1).trim(), lines: [] })
    else if (line && !line.startsWith('//')) sections.at(-1)?.lines.push(line)
  }
  return sections
}

export function listItems(line: string): string[] {
  return line
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean)
}

/** A file of comma-separated lists, by heading. */
export function readLists(path: string): Map<string, string[]> {
  return new Map(
    readSections(path).map(({ heading, lines }) => [heading, lines.flatMap(listItems)])
  )
}

/** Data is read on first use, so that a process pays only for what it needs. */
export function once<Value>(load: () => Value): () => Value {
  let value: Value | undefined
  return () => (value ??= load())
}

export function oncePerLanguage<Value>(
  load: (language: Language) => Value
): (language: Language) => Value {
  const values: Partial<Record<Language, Value>> = {}
  return (language) => (values[language] ??= load(language))
}
