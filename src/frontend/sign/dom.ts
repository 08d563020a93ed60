type Attributes = Record<string, string | number>

/** Strings among the children become text, never markup. */
export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  attributes: Attributes = {},
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const made = document.createElement(tag)
  for (const [name, value] of Object.entries(attributes)) made.setAttribute(name, String(value))
  made.append(...children)
  return made
}

const RING = 'M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20'
const ICONS = {
  alert: `${RING}m0 5v6m0 4h0`,
  check: 'm5 13 4.5 4.5L19 7',
  clock: `${RING}m0 5v5l3.5 2`,
  globe: `${RING}c-5.5 6-5.5 14 0 20 5.5-6 5.5-14 0-20M2 12h20`,
  lock: 'M5 11h14v10H5zm3 0V7a4 4 0 0 1 8 0v4',
  person: 'M12 3a4.5 4.5 0 1 0 0 9 4.5 4.5 0 0 0 0-9M4 21c1-7 15-7 16 0',
}
export type IconName = keyof typeof ICONS

export function icon(name: IconName): HTMLElement {
  const holder = element('span', { class: 'icon', 'aria-hidden': 'true' })
  holder.innerHTML = `<svg viewBox="0 0 24 24"><path d="${ICONS[name]}"/></svg>`
  return holder
}
