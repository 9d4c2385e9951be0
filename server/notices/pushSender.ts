export interface PushSender {
  register(token: string): Promise<void>
  send(userId: string, title: string, body: string): Promise<void>
}
