import { NavigationContainer } from '@react-navigation/native'
import { useState } from 'react'
import { I18nextProvider } from 'react-i18next'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { expect, test, vi } from 'vitest'
import { render } from 'vitest-browser-react'
import { page } from 'vitest/browser'
import { browserServices } from '../../dev/preview/services/browserServices'
import Button from '../../src/components/common/Button'
import GuardUnsaved from '../../src/components/common/GuardUnsaved'
import InputText from '../../src/components/common/InputText'
import Overlays from '../../src/components/common/Overlays'
import RowSwitch from '../../src/components/common/RowSwitch'
import Sheet from '../../src/components/common/Sheet'
import { ServicesContext } from '../../src/global/hooks/useServices'
import { createI18n } from '../../src/global/i18n'

function show(part) {
  return render(
    <ServicesContext value={browserServices}>
      <I18nextProvider i18n={createI18n('en')}>
        <SafeAreaProvider style={{ height: 700 }}>
          <NavigationContainer>
            <Overlays>{part}</Overlays>
          </NavigationContainer>
        </SafeAreaProvider>
      </I18nextProvider>
    </ServicesContext>,
  )
}

const button = (name: string) => page.getByRole('button', { name, exact: true })

test('a button fires once however fast it is tapped, and says why it failed', async () => {
  const saving = Promise.withResolvers()
  const save = vi.fn(() => saving.promise)
  await show(<Button label="Save" onPress={save} />)
  await expect.element(button('Save')).toBeVisible()

  button('Save').element().click()
  button('Save').element().click()
  await expect.element(button('Save')).toHaveAttribute('aria-busy', 'true')
  saving.reject({ code: 'too_often', status: 429 })

  await expect.element(page.getByRole('status')).toHaveTextContent('Too many tries')
  await expect.element(button('Save')).toBeEnabled()
  expect(save).toHaveBeenCalledOnce()
})

function SheetNote() {
  const [open, setOpen] = useState(true)
  const [note, setNote] = useState('')
  return (
    <Sheet visible={open} title="Message" onClose={() => setOpen(false)}>
      <InputText label="Note" value={note} onChangeText={setNote} />
      <GuardUnsaved when={note !== ''} />
    </Sheet>
  )
}

test('a sheet asks before typed text is lost', async () => {
  await show(<SheetNote />)
  await page.getByLabelText('Note').fill('Bring a towel')

  await button('Close').click()
  await button('Keep editing').click()
  await expect.element(page.getByLabelText('Note')).toHaveValue('Bring a towel')

  await button('Close').click()
  await button('Discard').click()
  await expect.element(page.getByLabelText('Note')).not.toBeInTheDocument()
})

test('a switch shows the requested value while its save is pending', async () => {
  await show(<RowSwitch label="Share" value={false} onChange={() => new Promise(() => {})} />)

  await page.getByRole('switch').click()

  await expect.element(page.getByRole('switch')).toBeChecked()
})

test('a switch reverts when its save fails', async () => {
  const rejectSave = () => Promise.reject({ code: 'too_often', status: 429 })
  await show(<RowSwitch label="Share" value={false} onChange={rejectSave} />)

  await page.getByRole('switch').click()

  await expect.element(page.getByRole('status')).toBeVisible()
  await expect.element(page.getByRole('switch')).not.toBeChecked()
})
