export default function ButtonPasskeySignIn(): null {
  return null
}
