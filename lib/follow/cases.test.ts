import { CASES, play } from '@/bench/cases'

test.each(CASES)('$name', (testCase) => {
  const { got, wanted } = play(testCase)
  expect(got).toEqual(wanted)
})
