import type { PushSender } from '../../server/notices/pushSender'

/** Keeps in memory what it is asked to send. Hand it in as `createPushSender: () => sender`. */
export function createRecordingPushSender() {
  const tokens: string[] = []
  const sent: { userId: string; title: string; body: string }[] = []
  const sender: PushSender = {
    register: async (token) => void tokens.push(token),
    send: async (userId, title, body) => void sent.push({ userId, title, body }),
  }
  return { ...sender, tokens, sent }
}
