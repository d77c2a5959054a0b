import type { ReadableText } from '@mandarin/content/passages';
import { useEffect, useRef, useState } from 'react';
import { usePassageAudio, type PassageAudio } from '@/features/audio';
import { useSection } from './queries';

const NO_TOKENS = [] as const;

/** Plays a text from the section in view, and goes on through those after it. */
export function useTextAudio(text: ReadableText, inView: number): PassageAudio & { section: number } {
  /** The section that is playing, or paused. */
  const [held, setHeld] = useState<number | null>(null);
  const section = held ?? inView;
  const { data, isPlaceholderData } = useSection(text, section);
  const isAwaited = useRef(false);
  function goOn() {
    isAwaited.current = section + 1 < text.sectionLengths.length;
    setHeld(isAwaited.current ? section + 1 : null);
  }
  const audio = usePassageAudio(data?.tokens ?? NO_TOKENS, goOn);
  function rewind() {
    audio.rewind();
    setHeld(null);
  }

  useEffect(() => {
    if (!isAwaited.current || isPlaceholderData || audio.isPlaying) return;
    isAwaited.current = false;
    // A section may have nothing to say, as one in English has.
    if (audio.isUnavailable) goOn();
    else audio.toggle();
  });

  // Someone who pauses and reads on expects the sound to start again where they are.
  const lastInView = useRef(inView);
  useEffect(() => {
    const hasMoved = lastInView.current !== inView;
    lastInView.current = inView;
    if (hasMoved && !audio.isPlaying && !isAwaited.current && Math.abs(inView - section) > 1) rewind();
  });

  return {
    ...audio,
    section,
    isUnavailable: data !== undefined && audio.isUnavailable,
    rewind,
    toggle() {
      setHeld(section);
      audio.toggle();
    },
  };
}
