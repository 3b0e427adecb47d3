import { test as base, expect, type Page } from '@playwright/test'
import { storedRecords } from '../../test/records'

/** The app in a page, with a fake browser recogniser underneath the real speech library. */
export class App {
  constructor(readonly page: Page) {}

  async open(path = '/', data?) {
    if (data) {
      await this.page.goto('/metadata.json')
      await this.page.evaluate(
        (records) => Object.assign(localStorage, records),
        storedRecords(data)
      )
    }
    await this.page.goto(path)
  }

  button = (name) => this.page.getByRole('button', { name, exact: typeof name === 'string' })
  tap = (name) => this.button(name).click()
  tab = (name) => this.page.getByRole('tab', { name }).click()
  field = (name) => this.page.getByRole('textbox', { name, exact: true })
  text = (text) => this.page.getByText(text).filter({ visible: true })
  dialog = () => this.page.getByRole('dialog').last()
  tapInDialog = (name) => this.dialog().getByRole('button', { name, exact: true }).click()

  async startReading() {
    await this.tap('Start')
    await this.listening()
  }

  listening = () => this.page.waitForFunction(() => (window as any).speech?.isLive)

  /** Partials a character at a time, then a final. */
  async say(text, { final = true, msPerCharacter = 0 } = {}) {
    await this.listening()
    await this.page.evaluate(
      async ([said, isFinal, delay]: any) => {
        const { speech } = window as any
        const characters = [...said]
        for (let count = 1; count <= characters.length; count++) {
          await new Promise((resolve) => setTimeout(resolve, delay))
          speech.say(characters.slice(0, count).join(''), false)
        }
        if (isFinal) speech.say(said, true)
      },
      [text, final, msPerCharacter]
    )
  }

  failSpeech = (error) => this.page.evaluate((code) => (window as any).speech.fail(code), error)

  shaded = async (shade) =>
    (await this.page.getByTestId(`shade-${shade}`).allTextContents()).join('')
  expectShaded = (shade, text) => expect.poll(() => this.shaded(shade)).toBe(text)

  setVisible = (isVisible) =>
    this.page.evaluate(
      (state) => {
        Object.defineProperty(document, 'visibilityState', { value: state, configurable: true })
        document.dispatchEvent(new Event('visibilitychange'))
      },
      isVisible ? 'visible' : 'hidden'
    )

  async download(name) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(name)])
    const path = base.info().outputPath(download.suggestedFilename())
    await download.saveAs(path)
    return path
  }

  stored = (kind) =>
    this.page.evaluate(
      (prefix) =>
        Object.keys(localStorage)
          .filter((key) => key.startsWith(prefix))
          .map((key) => JSON.parse(localStorage[key]).data),
      `teleprompter/${kind}/`
    )

  storedFiles = (folder) =>
    this.page.evaluate(async (wanted) => {
      const result = (request): any =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)))
      const database = await result(indexedDB.open('teleprompter-files'))
      const keys = await result(database.transaction('chunks').objectStore('chunks').getAllKeys())
      return [...new Set(keys.filter(([at]) => at === wanted).map(([, name]) => name))]
    }, folder)
}

export function installFakeSpeech() {
  class FakeRecognition extends EventTarget {
    isLive = false
    start() {
      ;(window as any).speech = this
      this.isLive = true
      setTimeout(() => this.dispatchEvent(new Event('start')))
    }
    stop() {
      this.isLive = false
      setTimeout(() => this.dispatchEvent(new Event('end')))
    }
    abort() {
      this.stop()
    }
    say(transcript, isFinal) {
      const results = [Object.assign([{ transcript, confidence: 0.9 }], { isFinal })]
      this.dispatchEvent(Object.assign(new Event('result'), { resultIndex: 0, results }))
    }
    fail(error) {
      this.dispatchEvent(Object.assign(new Event('error'), { error, message: '' }))
      this.stop()
    }
  }
  Object.assign(window, {
    SpeechRecognition: FakeRecognition,
    webkitSpeechRecognition: FakeRecognition,
  })
}

/** Every test also checks that the page throws nothing and asks for nothing outside its origin. */
export const test = base.extend<{ app: App }>({
  app: async ({ page, baseURL }, provide) => {
    const faults: string[] = []
    page.on('pageerror', (error) => faults.push(error.message))
    page.on('request', (request) => {
      const { origin, protocol } = new URL(request.url())
      if (origin !== baseURL && protocol !== 'data:') faults.push(`Asked for ${request.url()}`)
    })
    page.on('dialog', (dialog) => dialog.accept())
    await page.addInitScript(installFakeSpeech)
    await provide(new App(page))
    expect(faults).toEqual([])
  },
})

export { expect }
