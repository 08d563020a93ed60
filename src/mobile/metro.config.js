const path = require('node:path')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

const repository = path.resolve(__dirname, '../..')

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro resolves only what it watches, so this list is all that a release can hold.
  watchFolders: ['node_modules', 'src/domain', 'src/workbook', 'src/mobile'].map((folder) =>
    path.join(repository, folder)
  ),
})
