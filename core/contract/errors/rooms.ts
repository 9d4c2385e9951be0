export const roomErrors = {
  room_changed: [409, 'Someone else has changed this layout since it was read'],
  room_has_classes: [409, 'The room has coming classes'],
} as const
