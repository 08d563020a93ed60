import sharp from 'sharp'

export type Scene = 'meeting' | 'scaffold' | 'crane'

const [WIDTH, HEIGHT, HORIZON] = [1200, 900, 640]

const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('')

const box = (x: number, y: number, width: number, height: number, fill: string): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`

const lines = (path: string, stroke: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`

function frame(x: number, bays: number, floors: number): string {
  return repeat(floors, (floor) => {
    const y = HORIZON - (floor + 1) * 100
    const columns = repeat(bays + 1, (bay) => box(x + bay * 130, y, 22, 100, '#b4b7b6'))
    return (
      box(x, y, bays * 130, 100, '#565e66') +
      columns +
      box(x - 12, y, bays * 130 + 46, 18, '#d3d4d0')
    )
  })
}

function scaffold(x: number, bays: number, floors: number): string {
  const [width, top] = [bays * 130, HORIZON - floors * 100]
  const posts = repeat(bays + 1, (bay) => `M${x + bay * 130} ${top - 40}V${HORIZON + 10}`)
  const rails = repeat(floors * 2, (rail) => `M${x} ${top + rail * 50}h${width}`)
  const braces = repeat(
    Math.min(bays, floors),
    (n) => `M${x + n * 130} ${HORIZON - n * 100}l130 -100`
  )
  return box(x, top, width, floors * 100, '#2f8f8355') + lines(posts + rails + braces, '#eef1f2', 6)
}

function crane(x: number): string {
  const mast = `M${x} ${HORIZON}V110l20 -70l20 70V${HORIZON}${repeat(13, (n) => `M${x} ${120 + n * 40}l40 20l-40 20`)}`
  const jib = `M${x - 620} 130h800M${x - 600} 104h780${repeat(19, (n) => `M${x - 620 + n * 42} 130l21 -26l21 26`)}`
  const cables = `M${x - 420} 104L${x + 20} 40L${x + 170} 104M${x - 460} 130v110l-70 60m70 -60l70 60`
  return (
    lines(mast + jib, '#e3a81c', 6) +
    lines(cables, '#39424c', 3) +
    box(x + 110, 130, 70, 56, '#8d9295') +
    box(x - 570, 300, 220, 22, '#8a4f35')
  )
}

/** Seen from behind, with the feet at that point. */
function worker(x: number, y: number, scale: number, helmet = '#f6f7f4'): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})" stroke-linecap="round">
    <ellipse rx="46" ry="9" fill="#00000030"/>
    ${lines('M-15 -12V-100M15 -12V-100', '#2c3646', 27)}
    ${lines('M-37 -176l-9 76M37 -176l9 76', '#41526b', 19)}
    <rect x="-35" y="-192" width="70" height="100" rx="14" fill="#f0762b"/>
    ${lines('M-31 -124h62M-17 -187v62M17 -187v62', '#e9eef0', 8)}
    <circle cy="-212" r="21" fill="#4a3a32"/>
    <path d="M-26 -214a26 28 0 0 1 52 0h5v7h-62v-7z" fill="${helmet}"/>
  </g>`
}

const cone = (x: number, y: number): string =>
  `<path d="M${x - 30} ${y}h60v-8h-10l-16 -70h-8l-16 70h-10z" fill="#e8552a"/>` +
  box(x - 11, y - 48, 22, 12, '#f6f7f4')

const fence =
  box(0, HORIZON - 90, WIDTH, 90, '#eef0ee') +
  box(0, HORIZON - 76, WIDTH, 14, '#2d7d5f') +
  lines(
    repeat(20, (n) => `M${n * 60} ${HORIZON}v-90`),
    '#00000018',
    2
  )

const SCENES: Record<Scene, string> = {
  meeting:
    frame(90, 4, 3) +
    crane(960) +
    fence +
    worker(600, 730, 0.85, '#f5c62b') +
    repeat(6, (n) => worker(130 + n * 188, 880 - Math.abs(n - 2.5) ** 2 * 12, 1.25)),
  scaffold:
    frame(190, 6, 5) +
    scaffold(140, 7, 5) +
    repeat(5, (n) => cone(140 + n * 150, 760)) +
    worker(980, 860, 1.4),
  crane:
    frame(120, 5, 2) +
    crane(940) +
    fence +
    repeat(4, (n) => cone(560 + n * 160, 780)) +
    worker(250, 850, 1.3, '#d8382c'),
}

/** A building site as a JPEG. */
export function drawPhoto(scene: Scene): Promise<Buffer> {
  const skyline = repeat(10, (n) => box(n * 124, 330 + ((n * 67) % 170), 104, 320, '#b9cbd9'))
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#86b9e3"/><stop offset="1" stop-color="#f3ecdf"/></linearGradient>
    ${box(0, 0, WIDTH, HORIZON, 'url(#sky)')}${skyline}${box(0, HORIZON, WIDTH, HEIGHT, '#a99d89')}${SCENES[scene]}
  </svg>`
  return sharp(Buffer.from(svg)).jpeg().toBuffer()
}
