/** Mounted for as long as she is signed in. */
export default function WatcherClasses(): null {
  return null
}
