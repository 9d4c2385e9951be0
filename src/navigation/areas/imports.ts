import type { Screens } from '../../global/routes'
import ImportRiders from '../../screens/imports/ImportRiders'

export type ImportsParams = {
  ImportRiders: undefined
}

export const importsScreens: Screens<ImportsParams> = { ImportRiders }
