import type { Listen } from '../types'

export function listenForClasses(_listen: Listen): void {}
