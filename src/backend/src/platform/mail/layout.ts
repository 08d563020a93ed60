import { COLORS, PRODUCT_NAME } from '@musarok/domain/brand'
import escape from 'escape-html'
import type { Mail } from './mailer'

/** A piece of a mail. Every text in it is plain, and is escaped here. */
export type Block =
  | { kind: 'heading' | 'text' | 'note' | 'code'; text: string }
  | { kind: 'list'; items: string[] }
  | { kind: 'facts'; facts: [label: string, value: string][] }
  | { kind: 'button' | 'link'; label: string; url: string }

interface Letter extends Omit<Mail, 'html' | 'text'> {
  title: string
  body: Block[]
  /** Small print under the card. */
  footer?: Block[]
}

// Mail programs drop style sheets, so each element carries its own.
const STYLES = {
  page: `margin:0;padding:24px 12px;background:${COLORS.strip}`,
  frame: `max-width:600px;color:${COLORS.text};font:16px/1.6 -apple-system,'Apple SD Gothic Neo','Malgun Gothic','Noto Sans KR',Roboto,Arial,sans-serif;word-break:keep-all;overflow-wrap:anywhere`,
  brand: `padding:0 4px 16px;color:${COLORS.accent};font-size:20px;font-weight:700`,
  card: `padding:28px 24px 12px;border:1px solid ${COLORS.hairline};border-radius:12px;background:${COLORS.ground}`,
  footer: `padding:16px 4px 0;color:${COLORS.muted};font-size:14px`,
  title: 'margin:0 0 16px;font-size:22px;line-height:1.4',
  heading: 'margin:28px 0 8px;font-size:18px;line-height:1.4',
  text: 'margin:0 0 16px',
  note: `margin:0 0 16px;padding:12px 16px;border-radius:10px;background:${COLORS.warningTint};color:${COLORS.warning}`,
  code: `margin:0 0 16px;padding:16px;border-radius:10px;background:${COLORS.accentTint};color:${COLORS.accent};font-size:32px;font-weight:700;letter-spacing:6px;text-align:center`,
  list: 'margin:0 0 16px;padding-left:22px',
  item: 'margin:0 0 6px',
  label: `padding:10px 16px 10px 0;border-bottom:1px solid ${COLORS.hairline};color:${COLORS.muted};font-weight:400;text-align:left`,
  value: `padding:10px 0;border-bottom:1px solid ${COLORS.hairline};font-weight:600;text-align:right`,
  button: `display:inline-block;padding:14px 24px;border-radius:10px;background:${COLORS.accent};color:${COLORS.ground};font-weight:600;text-decoration:none`,
  link: `color:${COLORS.accent}`,
}

function element(tag: string, style: keyof typeof STYLES, text: string): string {
  return `<${tag} style="${STYLES[style]}">${escape(text).replaceAll('\n', '<br>')}</${tag}>`
}

function htmlOf(block: Block): string {
  switch (block.kind) {
    case 'heading':
      return element('h2', 'heading', block.text)
    case 'list':
      return `<ul style="${STYLES.list}">${block.items.map((item) => element('li', 'item', item)).join('')}</ul>`
    case 'facts': {
      const rows = block.facts.map(
        ([label, value]) =>
          `<tr>${element('th', 'label', label)}${element('td', 'value', value)}</tr>`
      )
      return `<table width="100%" cellspacing="0" style="${STYLES.text}">${rows.join('')}</table>`
    }
    case 'button':
    case 'link':
      return `<p style="${STYLES.text}"><a href="${escape(block.url)}" style="${STYLES[block.kind]}">${escape(block.label)}</a></p>`
    default:
      return element('p', block.kind, block.text)
  }
}

function textOf(block: Block): string {
  switch (block.kind) {
    case 'heading':
      return `[${block.text}]`
    case 'list':
      return block.items.map((item) => `- ${item.replaceAll('\n', '\n  ')}`).join('\n')
    case 'facts':
      return block.facts.map((fact) => fact.join(': ')).join('\n')
    case 'button':
    case 'link':
      return `${block.label}: ${block.url}`
    default:
      return block.text
  }
}

/** Lays a mail out as HTML and as text. It loads nothing, so opening it tells nobody. */
export function layOutMail({ title, body, footer = [], ...envelope }: Letter): Mail {
  const product = PRODUCT_NAME[envelope.language]
  const html = `<!doctype html>
<html lang="${envelope.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)}</title>
</head>
<body style="${STYLES.page}">
<table role="presentation" align="center" width="100%" cellspacing="0" style="${STYLES.frame}">
<tr>${element('td', 'brand', product)}</tr>
<tr><td style="${STYLES.card}">
${element('h1', 'title', title)}
${body.map(htmlOf).join('\n')}
</td></tr>
<tr><td style="${STYLES.footer}">${footer.map(htmlOf).join('\n')}</td></tr>
</table>
</body>
</html>`
  const text = [title, ...body.map(textOf), `-- \n${product}`, ...footer.map(textOf)].join('\n\n')
  return { ...envelope, subject: `[${product}] ${envelope.subject}`, html, text }
}
