import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { expect, test, vi } from 'vitest'
import { render } from 'vitest-browser-react'
import { page } from 'vitest/browser'
import RoomMap from '../../src/components/room/RoomMap'
import { createI18n } from '../../src/global/i18n'

const i18n = createI18n('en')
const podium = { kind: 'podium', x: 2, y: 0, width: 2 }

function Room(props) {
  return (
    <I18nextProvider i18n={i18n}>
      <GestureHandlerRootView style={{ width: 366 }}>
        <RoomMap height="content" room={{ cols: 6, rows: 5, markers: [podium] }} {...props} />
      </GestureHandlerRootView>
    </I18nextProvider>
  )
}

function createBikes(getOverrides = (_number: number) => ({})) {
  return Array.from({ length: 24 }, (_, index) => ({
    id: String(index + 1),
    x: index % 6,
    y: Math.floor(index / 6) + 1,
    text: String(index + 1),
    label: `Bike ${index + 1}`,
    look: 'solid',
    ...getOverrides(index + 1),
  }))
}

const getButton = (name: string) => page.getByRole('button', { name, exact: true })

test('one bike changing re-renders one bike', async () => {
  // A bike's badge renders whenever the bike does, so it serves as a render counter.
  const rendered: number[] = []
  const badges = Array.from({ length: 25 }, (_, number) => () => void rendered.push(number))
  const createBikesWithTaken = (taken: number) =>
    createBikes((number) => ({ badge: badges[number], look: number === taken ? 'muted' : 'solid' }))
  const { rerender } = await render(<Room bikes={createBikesWithTaken(0)} onPressBike={vi.fn()} />)
  await expect.poll(() => new Set(rendered).size).toBe(24)

  rendered.length = 0
  const latestHandler = vi.fn()
  await rerender(<Room bikes={createBikesWithTaken(7)} onPressBike={latestHandler} />)
  expect(rendered).toEqual([7])

  await getButton('Bike 3').click()
  expect(latestHandler).toHaveBeenCalledExactlyOnceWith('3')
})

test('for an editor, empty cells and markers are buttons', async () => {
  const [onPressCell, onPressMarker] = [vi.fn(), vi.fn()]
  await render(
    <Room bikes={createBikes()} onPressCell={onPressCell} onPressMarker={onPressMarker} />,
  )
  await getButton('Empty place, row 1, column 5').click()
  await getButton('Podium, row 1, column 3').click()

  expect(onPressCell).toHaveBeenCalledExactlyOnceWith({ x: 4, y: 0 })
  expect(onPressMarker).toHaveBeenCalledExactlyOnceWith(podium)
  expect(page.getByRole('button', { name: 'Empty place' }).elements()).toHaveLength(4)
})
