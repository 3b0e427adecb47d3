import { expect, test } from './support/app'

const HALF_OF_FIRST_RELEASE = 2_400_000

test('the Library shows before the rest of the app, and a demo asked for then still runs', async ({
  app,
  page,
}) => {
  let release
  const held = new Promise((resolve) => (release = resolve))
  await page.route(/\/(contents|media)-\w+\.js$|\.ttf$/, (route) =>
    held.then(() => route.continue())
  )
  await app.open('/')
  const demo = app.button(/demo/i)
  await expect(demo).toBeVisible()
  const loadedBytes = await page.evaluate(() =>
    (performance.getEntriesByType('resource') as PerformanceResourceTiming[])
      .filter(({ name }) => name.endsWith('.js'))
      .reduce((sum, { decodedBodySize }) => sum + decodedBodySize, 0)
  )
  expect(loadedBytes).toBeGreaterThan(0)
  expect(loadedBytes).toBeLessThanOrEqual(HALF_OF_FIRST_RELEASE)

  await demo.click()
  release()
  await expect(app.text('Demo: scripted speech')).toBeVisible()
  await expect.poll(() => app.shaded('matched')).not.toBe('')
})
