export const passkeyEnvironment = {}
