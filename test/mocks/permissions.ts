type Status = 'granted' | 'denied' | 'undetermined'

/** A prompt is answered with yes, and a refusal stands until the test changes it. */
export const permissions = {
  status: {} as Record<string, Status>,
  reset() {
    this.status = { microphone: 'undetermined', speech: 'undetermined', camera: 'undetermined' }
  },
  async check(name) {
    return { status: this.status[name], granted: this.status[name] === 'granted' }
  },
  request(name) {
    if (this.status[name] === 'undetermined') this.status[name] = 'granted'
    return this.check(name)
  },
}
