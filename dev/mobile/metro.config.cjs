const path = require('node:path')
const release = require('../../src/mobile/metro.config.js')

module.exports = {
  ...release,
  // A debug build asks Metro for `index`, which with this root is the entry beside this file.
  projectRoot: __dirname,
  watchFolders: [...release.watchFolders, path.dirname(__dirname)],
  server: {
    ...release.server,
    // A lazily loaded module is fetched by its path, and no address leads above this root.
    rewriteRequestUrl: (url) => url.replace('lazy=true', 'lazy=false'),
  },
}
