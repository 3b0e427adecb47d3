/** `askable` is Android's denial that allows a new prompt: "Only this time" has run out, or one "no". */
type Status = 'granted' | 'denied' | 'undetermined' | 'askable'

/** A prompt is answered with `answer`, and a refusal stands until the test changes it. */
export const permissions = {
  status: {} as Record<string, Status>,
  answer: 'granted' as Status,
  reset() {
    this.answer = 'granted'
    this.status = { microphone: 'undetermined', speech: 'undetermined', camera: 'undetermined' }
  },
  async check(name) {
    const status = this.status[name] === 'askable' ? 'denied' : this.status[name]
    return { status, granted: status === 'granted', canAskAgain: this.status[name] !== 'denied' }
  },
  request(name) {
    if (['undetermined', 'askable'].includes(this.status[name])) this.status[name] = this.answer
    return this.check(name)
  },
}
