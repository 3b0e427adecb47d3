import { useState } from 'react'
import { Platform } from 'react-native'
import { clip, unfinishedClip } from '../clips'
import { disk } from './expo-file-system'
import { permissions } from './permissions'

export const RECORDER_FOLDER = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio'

export const microphone = {
  recorder: null as Recorder | null,
  /** What a stop leaves in the file, in place of a whole clip. */
  result: null as Uint8Array | null,
  /** A call pauses the recorder, and sends no event. */
  interrupt() {
    this.recorder!.isRecording = false
  },
  allowsRecording: false,
  recordings: 0,
  reset() {
    this.allowsRecording = false
    this.result = null
  },
}

export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a' } }

export const requestRecordingPermissionsAsync = () => permissions.request('microphone')

export async function setAudioModeAsync({ allowsRecording }) {
  microphone.allowsRecording = allowsRecording
}

export const useAudioRecorder = () => useState(() => new Recorder())[0]

export const useAudioPlayer = () =>
  useState(() => ({ play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() }))[0]

export const useAudioPlayerStatus = () => ({ playing: false })

export class Recorder {
  isRecording = false
  uri = ''
  isPrepared = false
  startedAt: number | null = null

  async prepareToRecordAsync(options) {
    if (this.isPrepared && Platform.OS === 'android') throw new Error('Already prepared')
    if (options || Platform.OS === 'android')
      this.uri = `file:///document/${RECORDER_FOLDER}/recording-${++microphone.recordings}.m4a`
    this.isPrepared = true
  }
  record() {
    if (Platform.OS === 'ios' && !microphone.allowsRecording) throw new Error('Recording is off')
    if (!this.isPrepared) return
    this.startedAt = performance.now()
    this.isRecording = true
    microphone.recorder = this
    disk.files.set(this.uri, unfinishedClip('m4a'))
  }
  getStatus() {
    return { durationMillis: this.startedAt === null ? 0 : performance.now() - this.startedAt }
  }
  async stop() {
    if (this.startedAt !== null && disk.freeBytes > 0)
      disk.files.set(this.uri, microphone.result ?? clip('m4a'))
    this.startedAt = null
    this.isRecording = false
    this.isPrepared = false
  }
}
