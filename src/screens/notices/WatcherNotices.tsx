/** Mounted for as long as she is signed in. */
export default function WatcherNotices(): null {
  return null
}
