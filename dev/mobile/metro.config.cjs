// A debug build asks Metro for `index`, which with this root is the entry beside this file.
module.exports = { ...require('../../src/mobile/metro.config.js'), projectRoot: __dirname }
