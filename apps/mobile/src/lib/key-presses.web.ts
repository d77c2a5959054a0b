import type { KeyListener } from './key-presses';

export function onKeyPress(listener: KeyListener): () => void {
  const relay = (event: KeyboardEvent) => {
    if (event.repeat || event.altKey || event.ctrlKey || event.metaKey) return;
    // The button that opened a screen keeps the focus while it is hidden behind it.
    const onControl = event.target instanceof HTMLButtonElement && event.target.offsetParent !== null;
    if (listener(event.key, onControl)) event.preventDefault();
  };
  // Captured, because react-native-web's buttons stop the keys that reach them.
  document.addEventListener('keydown', relay, true);
  return () => document.removeEventListener('keydown', relay, true);
}
