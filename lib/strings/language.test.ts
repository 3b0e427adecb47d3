import { languageFor } from './language'

test.each([
  ['zh-HK', 'zh-HK'],
  ['zh-MO', 'zh-HK'],
  ['yue-HK', 'zh-HK'],
  ['zh-TW', 'zh-TW'],
  ['en-HK zh-HK', 'en'],
  ['ja-TW zh-TW en-US', 'zh-TW'],
  ['fr-FR', 'en'],
])('a device set to %s shows %s', (tags, language) => {
  const locales = tags.split(' ').map((tag) => {
    const [languageCode, regionCode] = tag.split('-')
    return { languageCode, regionCode }
  })
  expect(languageFor(locales)).toBe(language)
})
