import { beforeEach, expect, test } from 'vitest'
import { render } from 'vitest-browser-react'
import { page } from 'vitest/browser'
import { browserServices } from '../../dev/preview/services/browserServices'
import App from '../../src/App'
import { createTapRelay } from '../../src/global/device/tapRelay'
import { createFakeStudio } from '../support/fakeStudio'

beforeEach(() => sessionStorage.clear())

test('the notification tap that launches the app opens its booking', async () => {
  const studio = createFakeStudio()
  const rider = studio.addRider({ credits: 1 })
  const { id: classId, startsAt, ...session } = studio.addClass({ type: 'Rhythm' })
  const booking = rider.book(session, 7)
  await browserServices.tokenStore.write(rider.token)
  const tapRelay = createTapRelay()
  const localNotices = { ...browserServices.localNotices, onTap: tapRelay.listen }

  tapRelay.send({ to: 'booking', classId, bookingId: booking.id, startsAt })
  await render(
    <div style={{ display: 'flex', height: 800 }}>
      <App services={{ ...browserServices, api: studio.api, localNotices }} />
    </div>,
  )

  await expect.element(page.getByTestId('highlighted-ride')).toHaveTextContent('Rhythm')
})
