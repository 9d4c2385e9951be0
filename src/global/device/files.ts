import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker'
import { fromByteArray, toByteArray } from 'base64-js'
import { Dirs, FileSystem } from 'react-native-file-access'
import { launchImageLibrary } from 'react-native-image-picker'
import type { Files, PhoneFile } from '../services/phone'

const PHOTO_SIDE = 1200

export const files: Files = {
  pickPhoto,
  pickSpreadsheet: () => pickSpreadsheet().catch(ifCancelled(null)),
  save: (file) => save(file).catch(ifCancelled(false)),
}

async function pickPhoto(): Promise<PhoneFile | null> {
  const { didCancel, errorCode, assets } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: PHOTO_SIDE,
    maxHeight: PHOTO_SIDE,
    quality: 0.8,
    includeBase64: true,
    // JPEG in place of HEIC, which the server cannot read.
    assetRepresentationMode: 'compatible',
  })
  if (didCancel) return null
  const { base64, fileName = 'photo.jpg', type = 'image/jpeg' } = assets?.[0] ?? {}
  if (!base64) throw new Error(`The photo could not be read: ${errorCode}`)
  // On iOS the library calls a JPEG image/jpg, which is not a media type.
  return { name: fileName, mediaType: type.replace('/jpg', '/jpeg'), bytes: toByteArray(base64) }
}

async function pickSpreadsheet(): Promise<PhoneFile> {
  // Mail and chat apps often label a CSV file as plain text or as Excel's.
  const [{ uri, name }] = await pick({ type: [types.csv, types.plainText, types.xls].flat() })
  const bytes = toByteArray(await FileSystem.readFile(uri, 'base64'))
  return { name: name ?? '', mediaType: 'text/csv', bytes }
}

async function save({ name, mediaType, bytes }: PhoneFile): Promise<boolean> {
  const path = `${Dirs.CacheDir}/${name}`
  await FileSystem.writeFile(path, fromByteArray(bytes), 'base64')
  try {
    const [{ error }] = await saveDocuments({
      sourceUris: [encodeURI(`file://${path}`)],
      fileName: name,
      mimeType: mediaType,
      copy: true,
    })
    if (error) throw new Error(error)
    return true
  } finally {
    await FileSystem.unlink(path)
  }
}

function ifCancelled<Result>(result: Result): (error: unknown) => Result {
  return (error) => {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return result
    throw error
  }
}
