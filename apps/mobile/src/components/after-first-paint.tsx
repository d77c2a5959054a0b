import { useEffect, useState, type ReactNode, startTransition } from 'react';

/** Holds back what lies below the fold, so that the top of a screen shows without waiting for it. */
export function AfterFirstPaint({ children }: { children: ReactNode }) {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    // The first frame callback runs before that frame is painted, and the second after it.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => startTransition(() => setIsPainted(true)));
    });
    return () => cancelAnimationFrame(frame);
  }, []);
  return isPainted ? children : null;
}
