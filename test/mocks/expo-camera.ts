import { Component } from 'react'
import { Platform } from 'react-native'
import { clip, unfinishedClip } from '../clips'
import { disk } from './expo-file-system'
import { permissions } from './permissions'

const READY_MS = 100
const START_MS = 300
const FINISH_MS = 200
const EXTENSION = Platform.OS === 'ios' ? 'mov' : 'mp4'

let filmed = 0

export const camera = {
  view: null as CameraView | null,
  run: null as Run | null,
  /** How many playable files it has made. */
  playable: 0,
  /** Calls of `recordAsync` that came while another was unsettled. */
  overlaps: 0,
  /** While false, stops are ignored and no promise settles. Unmounting still closes the file. */
  answers: true,
  /** On Android a camera that another app holds never becomes ready, and sends no error. */
  isBusy: false,
  reset() {
    Object.assign(this, { playable: 0, overlaps: 0, answers: true, isBusy: false })
    this.disconnect()
  },
  disconnect() {
    this.run = null
    this.view = null
  },
  /** The system takes the camera away, and finishes the file. */
  interrupt() {
    this.run?.end()
  },
  /** A rejection has no address, and the library deletes nothing. */
  fail({ isPlayable }) {
    this.run?.end({ isPlayable, rejects: true })
  },
}

export const Camera = {
  getCameraPermissionsAsync: () => permissions.check('camera'),
  requestCameraPermissionsAsync: () => permissions.request('camera'),
  getMicrophonePermissionsAsync: () => permissions.check('microphone'),
}

export class CameraView extends Component<any> {
  run: Run | null = null

  componentDidMount() {
    camera.view = this
    setTimeout(() => camera.view === this && !camera.isBusy && this.props.onCameraReady(), READY_MS)
  }
  componentWillUnmount() {
    if (camera.view === this) camera.view = null
    if (camera.run === this.run) this.run?.end({ rejects: Platform.OS === 'ios' })
  }
  recordAsync() {
    return new Promise((resolve, reject) => {
      if (this.props.mode !== 'video') return reject(new Error('Not in video mode'))
      if (this.run && camera.run === this.run) {
        camera.overlaps++
        // iOS never settles the second call.
        return Platform.OS === 'android' && reject(new Error('A recording is in progress'))
      }
      camera.run = this.run = new Run(resolve, reject)
    })
  }
  stopRecording() {
    // iOS starts in a task of its own, and remembers no stop that comes before.
    if (camera.answers && (Platform.OS === 'android' || this.run?.hasFrames)) this.run?.end()
  }
  render() {
    return null
  }
}

class Run {
  uri = `file:///cache/Camera/clip-${++filmed}.${EXTENSION}`
  hasFrames = false
  isEnding = false
  starting = setTimeout(() => {
    this.hasFrames = true
    disk.files.set(this.uri, unfinishedClip(EXTENSION))
  }, START_MS)

  constructor(
    public resolve,
    public reject
  ) {}

  end({ isPlayable = true, rejects = false } = {}) {
    if (this.isEnding) return
    this.isEnding = true
    clearTimeout(this.starting)
    setTimeout(() => {
      const isWhole = this.hasFrames && isPlayable
      if (isWhole) {
        camera.playable++
        // A file that was deleted while it was being written stays deleted.
        if (disk.files.has(this.uri)) disk.files.set(this.uri, clip(EXTENSION))
      }
      if (camera.run === this) camera.run = null
      if (!camera.answers) return
      if (isWhole && !rejects) this.resolve({ uri: this.uri })
      else this.reject(new Error('Video recording failed'))
    }, FINISH_MS)
  }
}
