import fc from 'fast-check'
import { expect, test } from 'vitest'
import { layOutMail } from './layout'

function mailWith(text: string) {
  return layOutMail({
    to: 'someone@example.com',
    language: 'en',
    subject: text,
    title: text,
    body: [
      ...['heading', 'text', 'aside', 'note', 'code'].map((kind) => ({ kind, text })),
      { kind: 'list', items: [[text, text]] },
      { kind: 'facts', facts: [[text, text, text]] },
      { kind: 'entry', label: text, title: text, text, aside: text },
      { kind: 'bar', label: text, value: text, aside: text, fraction: 0.5 },
      { kind: 'button', label: text, url: text },
    ],
    footer: [{ kind: 'link', label: text, url: text }],
  })
}

const markupOf = (html: string) => html.replace(/[^<>"]/g, '')

test('no text adds markup, and the text part has it as it was typed', () => {
  const plain = markupOf(mailWith('plain').html)
  fc.assert(
    fc.property(fc.string(), (typed) => {
      const text = `"><img src=x>${typed}`
      expect(markupOf(mailWith(text).html)).toBe(plain)
      expect(mailWith(text).text).toContain(text)
    })
  )
})

test('a mail loads nothing', () => {
  expect(mailWith('plain').html).not.toMatch(/<img|<link|<script|url\(|@import/)
})
