/** MP3 bytes at an address that the platform's player can open. */
export interface SoundFile {
  uri: string;
  remove(): void;
}

/** `stopped`: by `stop()`, by another sound, or by the system, as when a call comes in. */
export type Ending = 'finished' | 'stopped' | 'failed';

export interface PlayOptions {
  fromMs?: number;
  /** 1 is the recorded speed. The pitch is kept. */
  rate?: number;
  /** Called about every 30 ms. */
  onPosition?: (ms: number) => void;
  /** Called exactly once, and nothing is called after it. */
  onEnd?: (ending: Ending) => void;
}

export interface Playback {
  setRate(rate: number): void;
  stop(): void;
}
