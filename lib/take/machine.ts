export type StopReason = 'finished' | 'interrupted' | 'storage-full'

type Filmed = {
  /** The clock time at which the camera was told to record. */
  startedAt: number
  /** A hint only: how evenly a phone's file grows is not known, so this never ends a take. */
  isStalled: boolean
  /** The clock time since which no sound has reached the microphone. */
  soundLostAt: number | null
}

export type TakeState =
  | { phase: 'idle' | 'countdown' | 'preparing' }
  | ({ phase: 'recording' } & Filmed)
  | ({ phase: 'stopping' | 'saving'; reason: StopReason } & Filmed)

export type TakeEvent =
  | { type: 'record' | 'counted' | 'prepared' | 'camera-answered' | 'done' }
  | { type: 'stop'; reason: StopReason }
  | { type: 'observed'; change: Partial<Omit<Filmed, 'startedAt'>> }

export const IDLE: TakeState = { phase: 'idle' }

/**
 * One take: idle → countdown → preparing → recording → stopping → saving → idle. A stop before the
 * recording cancels it, and an event that a phase does not expect does nothing.
 */
export function advance(state: TakeState, event: TakeEvent, now: number): TakeState {
  if (event.type === 'done') return IDLE
  switch (state.phase) {
    case 'idle':
      return event.type === 'record' ? { phase: 'countdown' } : state
    case 'countdown':
      if (event.type === 'stop') return IDLE
      return event.type === 'counted' ? { phase: 'preparing' } : state
    case 'preparing':
      if (event.type === 'stop') return IDLE
      if (event.type !== 'prepared') return state
      return { phase: 'recording', startedAt: now, isStalled: false, soundLostAt: null }
    case 'recording':
      if (event.type === 'observed') return { ...state, ...event.change }
      if (event.type === 'stop') return { ...state, phase: 'stopping', reason: event.reason }
      if (event.type !== 'camera-answered') return state
      return { ...state, phase: 'saving', reason: 'interrupted' }
    case 'stopping':
      return event.type === 'camera-answered' ? { ...state, phase: 'saving' } : state
    case 'saving':
      return state
  }
}
