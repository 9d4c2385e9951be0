import type { Context } from '../context'
import type { PushSender } from '../notices/pushSender'

export function createStudioPushSender(_ctx: Omit<Context, 'pushSender'>): PushSender {
  return { register: async () => {}, send: async () => {} }
}
