import type { Listen } from '../types'

export function listenForNotices(_listen: Listen): void {}
