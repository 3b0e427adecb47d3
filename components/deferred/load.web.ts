import type * as Phone from './load'

export const loadContents: typeof Phone.loadContents = () => import('./contents')
