import { FORMAT_VERSION } from '../db/migrations'
import { DEFAULT_SETTINGS } from '../lib/model'

export const DATE = '2027-01-05T09:30:00.000Z'

export const LESSON =
  '早晨各位同學。今日上地理堂！請打開課本第五頁。我哋先講香港嘅山脈。跟住再睇河流同水塘。'

/** Storage as a returning user with no countdown has it, by key. The first script is current. */
export function storedRecords({ scripts = [], settings = {}, terms = [], drafts = [] }: any = {}) {
  const entry = (kind, id, data) => [
    `teleprompter/${kind}/${id}`,
    JSON.stringify({ version: FORMAT_VERSION, data }),
  ]
  const listed = (kind, items, defaults) =>
    items.map((item, at) =>
      entry(kind, `${kind}${at}`, { id: `${kind}${at}`, ...defaults, ...item })
    )
  return Object.fromEntries([
    ...listed('script', scripts, {
      title: 'Lesson 1',
      body: LESSON,
      createdAt: DATE,
      updatedAt: DATE,
    }),
    ...listed('term', terms, { kind: 'correction' }),
    ...listed('draft', drafts, {
      scriptId: 'script0',
      scriptTitle: 'Lesson 1',
      createdAt: DATE,
      source: 'rehearsal',
      isEdited: false,
    }),
    entry('settings', 1, {
      ...DEFAULT_SETTINGS,
      countdownSeconds: 0,
      hasSeenCommandsTip: true,
      currentScriptId: scripts.length ? 'script0' : null,
      ...settings,
    }),
  ])
}
