import type * as Ios from './backup'

/** The manifest turns backup off for the whole app, and the iOS library is not linked here. */
export const excludeFromBackup: typeof Ios.excludeFromBackup = async () => {}
