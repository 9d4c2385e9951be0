import type { Marker } from '@nabda/core/rules/room'

/** A Thursday, 09:00 in Doha. */
export const TEST_NOW = '2027-01-07T06:00:00.000Z'

export const testProfile = {
  firstName: 'Aisha',
  lastName: 'Rahman',
  phone: '+97455123456',
  dob: '1995-04-12',
  emergencyContact: 'Mona Rahman, 5500 0001',
  womanConfirmed: true,
}

/** Rows of bikes between a podium with two fans and a door. */
export function gridRoom({ bikes: count = 24, cols = 6, name = 'The Studio' } = {}) {
  const rows = Math.ceil(count / cols) + 2
  const markers: Marker[] = [
    { kind: 'fan', x: 0, y: 0, width: 1 },
    { kind: 'podium', x: Math.floor(cols / 2) - 1, y: 0, width: 2 },
    { kind: 'fan', x: cols - 1, y: 0, width: 1 },
    { kind: 'door', x: 0, y: rows - 1, width: 1 },
  ]
  const bikes = Array.from({ length: count }, (_, n) => ({
    number: n + 1,
    x: n % cols,
    y: Math.floor(n / cols) + 1,
  }))
  return { name, cols, rows, markers, bikes }
}
