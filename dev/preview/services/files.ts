import type { Files, PhoneFile } from '../../../src/global/services/phone'

async function pick(accept: string): Promise<PhoneFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept })
  await new Promise((resolve) => {
    input.addEventListener('change', resolve)
    input.addEventListener('cancel', resolve)
    input.click()
  })
  const file = input.files?.[0]
  if (!file) return null
  return { name: file.name, mediaType: file.type, bytes: new Uint8Array(await file.arrayBuffer()) }
}

export const files: Files = {
  pickPhoto: () => pick('image/*'),
  pickSpreadsheet: () => pick('.csv,.tsv,.txt'),
  save({ name, mediaType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mediaType }))
    Object.assign(document.createElement('a'), { href, download: name }).click()
    URL.revokeObjectURL(href)
    return Promise.resolve(true)
  },
}
