import { useEffect, useRef } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has a screen reader speak the text whenever it changes. iOS has no live regions. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text)
  }, [text])
}

/** Like `useAnnouncement`, but silent on mount. It replaces `aria-live`, which iOS ignores. */
export function useChangeAnnouncement(text: string): void {
  const previousText = useRef(text)
  useEffect(() => {
    if (text !== previousText.current) AccessibilityInfo.announceForAccessibility(text)
    previousText.current = text
  }, [text])
}
