/** Mounted for as long as she is signed in. */
export default function WatcherWallet(): null {
  return null
}
