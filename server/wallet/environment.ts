export const storeEnvironment = {}
