import { drafts, editCues, lastEdit, undoEdit, writeCues } from './drafts'
import { mendDrafts } from './mend-drafts'
import { DATE } from '@/test/records'

const BLANK = {
  id: 'd',
  scriptId: 's',
  scriptTitle: 'Lesson 1',
  createdAt: DATE,
  source: 'rehearsal',
  isEdited: false,
} as const
const cues = (...texts) => texts.map((text) => ({ startMs: 0, endMs: 1000, text }))

async function afterRestart() {
  await new Promise(setImmediate)
  await drafts.load()
  return drafts.find('d')
}

beforeEach(() => drafts.load())

test('logging makes the draft at its first cue, replaces its tail, and is no edit', async () => {
  writeCues(BLANK, 0, [])
  expect(drafts.all()).toEqual([])
  writeCues(BLANK, 0, cues('早晨', '各位'))
  writeCues(BLANK, 1, cues('各位同學', '上堂'))
  expect(lastEdit(drafts.find('d'))).toBeUndefined()
  expect(await afterRestart()).toEqual({ ...BLANK, cues: cues('早晨', '各位同學', '上堂') })
})

test('edits are undone one by one, back to a draft that was never edited', async () => {
  writeCues(BLANK, 0, cues('早晨'))
  editCues('d', cues('午安'), 'noon')
  editCues('d', cues('晚安'), 'night')
  undoEdit('d')
  expect(drafts.find('d')).toMatchObject({ isEdited: true, cues: cues('午安') })
  expect(lastEdit(drafts.find('d'))).toBe('noon')
  undoEdit('d')
  undoEdit('d')
  expect(await afterRestart()).toMatchObject({ isEdited: false, cues: cues('早晨') })
})

test('Undo never takes away speech that was logged after the edit', async () => {
  writeCues(BLANK, 0, cues('早晨'))
  editCues('d', cues('午安'), 'noon')
  writeCues(BLANK, 1, cues('各位'))
  undoEdit('d')
  expect(await afterRestart()).toMatchObject({ isEdited: true, cues: cues('午安', '各位') })
})

test('a draft deleted just after an edit stays deleted', async () => {
  writeCues(BLANK, 0, cues('早晨'))
  editCues('d', cues('午安'), 'noon')
  await drafts.remove('d')
  expect(await afterRestart()).toBeUndefined()
})

test('a correction mends the reading’s own draft, and that is no edit', async () => {
  writeCues(BLANK, 0, cues('我係小男'))
  writeCues({ ...BLANK, id: 'older' }, 0, cues('我係小男'))
  mendDrafts({ heard: '小男', text: '曉嵐' }, ['d', 'deleted'], 'zh-HK')
  expect(await afterRestart()).toMatchObject({ isEdited: false, cues: cues('我係曉嵐') })
  expect(drafts.find('older').cues).toEqual(cues('我係小男'))
})
