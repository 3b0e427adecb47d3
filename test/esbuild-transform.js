const { extname } = require('node:path')
const { transformSync } = require('esbuild')

// Most code needs nothing of Expo's Babel preset, which is many times slower.
module.exports = {
  process(source, path, { transformerConfig: { platform = 'ios' } }) {
    return transformSync(source, {
      loader: { '.ts': 'ts', '.tsx': 'tsx' }[extname(path)] ?? 'jsx',
      jsx: 'automatic',
      format: 'cjs',
      target: 'node20',
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
      supported: { 'dynamic-import': false },
      sourcemap: !path.includes('node_modules') && 'inline',
      sourcefile: path,
    })
  },
}
