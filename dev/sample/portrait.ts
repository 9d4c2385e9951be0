import sharp from 'sharp'

export type Looks = {
  ground: string
  skin: string
  hair: string
  style: 'scarf' | 'bun' | 'long' | 'curls'
}

function hairBehind({ hair, style }: Looks): string {
  const curls = [
    [30, 34],
    [40, 24],
    [54, 22],
    [67, 29],
    [73, 43],
    [26, 48],
    [71, 57],
    [30, 61],
  ]
  const shapes = {
    scarf: '',
    bun: '<circle cx="50" cy="17" r="10"/><ellipse cx="50" cy="42" rx="20" ry="21"/>',
    long: '<path d="M28 44c0-30 44-30 44 0l4 38H24z"/>',
    curls: curls.map(([x, y]) => `<circle cx="${x}" cy="${y}" r="12"/>`).join(''),
  }
  return `<g fill="${hair}">${shapes[style]}</g>`
}

/** A drawn portrait, as a PNG. */
export function drawPortrait(looks: Looks): Promise<Buffer> {
  const { ground, skin, hair, style } = looks
  const scarf = `<path d="M27 46c0-34 46-34 46 0 0 14-2 22 3 34-14 12-38 12-52 0 5-12 3-20 3-34z" fill="${hair}"/>`
  const neck = `<path d="M43 60h14v16c-3 7-11 7-14 0z" fill="${skin}"/>`
  const fringe =
    style === 'scarf'
      ? 'M32 42c2-22 34-22 36 0-10-11-26-11-36 0z'
      : 'M32 46c-2-28 38-28 36 0-4-5-9-8-12-14-5 7-17 9-24 14z'
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="480" height="480">
    <rect width="100" height="100" fill="${ground}"/>${hairBehind(looks)}
    <path d="M14 100c2-19 16-26 36-26s34 7 36 26z" fill="#151517"/>${style === 'scarf' ? scarf : neck}
    <ellipse cx="50" cy="47" rx="16.5" ry="20" fill="${skin}"/><path d="${fringe}" fill="${hair}"/>
    <g fill="#231815"><circle cx="43.5" cy="48" r="1.6"/><circle cx="56.5" cy="48" r="1.6"/></g>
    <path d="M44.5 56.5q5.5 5 11 0" fill="none" stroke="#8A1538" stroke-width="1.8" stroke-linecap="round"/>
  </svg>`
  return sharp(Buffer.from(svg)).png().toBuffer()
}
