export type Contents = typeof import('./contents')

/** A phone has it all in one bundle, and `require` only puts off running it. */
// eslint-disable-next-line @typescript-eslint/no-require-imports
export const loadContents = async (): Promise<Contents> => require('./contents')
