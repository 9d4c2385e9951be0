import { expect, test } from 'vitest'
import { escapeNotificationText } from '../../src/global/device/escapeNotificationText'

test('markup in an Android notification is escaped', () => {
  expect(escapeNotificationText('<b>Noor</b> & Sara')).toBe('&lt;b&gt;Noor&lt;/b&gt; &amp; Sara')
})

test('a line break in an Android notification is preserved', () => {
  expect(escapeNotificationText('Door A\nDoor B')).toBe('Door A<br>Door B')
})
