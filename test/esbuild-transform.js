const { transformSync } = require('esbuild')

// Plain TypeScript and ES modules need nothing of Expo's Babel preset, which is many times slower.
module.exports = {
  process(source, path) {
    return transformSync(source, {
      loader: path.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      sourcemap: !path.includes('node_modules') && 'inline',
      sourcefile: path,
    })
  },
}
