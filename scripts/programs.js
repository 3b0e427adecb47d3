const { existsSync } = require('node:fs')
const { delimiter, join } = require('node:path')

const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome'

function findChromium() {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].map(findProgram)
  return [process.env.CHROMIUM_PATH, ...onPath, MAC_CHROME].find((path) => path && existsSync(path))
}

function findProgram(name) {
  return process.env.PATH.split(delimiter)
    .flatMap((folder) => [join(folder, name), join(folder, `${name}.exe`)])
    .find(existsSync)
}

module.exports = { findChromium, findProgram }
