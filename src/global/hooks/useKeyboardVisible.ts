import { useEffect, useState } from 'react'
import { Keyboard } from 'react-native'

export function useKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false)
  useEffect(() => {
    // The `Will` events precede the animation, but only iOS emits them.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardWillHide', () => setIsVisible(false)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ]
    return () => subscriptions.forEach((subscription) => subscription.remove())
  }, [])
  return isVisible
}
