import escapeHtml from 'escape-html'

/** On Android, Notifee parses `title`, `body` and `style.text` as HTML. */
export function escapeNotificationText(text: string): string {
  return escapeHtml(text).replaceAll('\n', '<br>')
}
