export * from './draft'
export * from './recordings'
export * from './script'
export * from './settings'
