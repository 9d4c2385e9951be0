import { I18nManager } from 'react-native'
import Restart from 'react-native-restart'
import type { Locale } from '../services/phone'
import { changeDirection } from './changeDirection'

export const locale: Locale = {
  deviceLanguage: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  setDirection: (direction) => void changeDirection(direction, I18nManager, Restart),
}
