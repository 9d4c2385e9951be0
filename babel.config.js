const HTTPS_ADDRESS = /^https:\/\/[\w.-]+(:\d+)?\/?$/

module.exports = (api) => {
  if (api.env() === 'production' && !HTTPS_ADDRESS.test(process.env.NABDA_SERVER_URL)) {
    throw new Error("A release needs NABDA_SERVER_URL: the server's address, as https://host.")
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // zod uses `export * as`, which the preset leaves alone.
      '@babel/plugin-transform-export-namespace-from',
      ['transform-inline-environment-variables', { include: ['NABDA_SERVER_URL'] }],
    ],
    // Metro does not drop unused exports. This imports only the components that are used.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  }
}
