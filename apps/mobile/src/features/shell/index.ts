export { AppFrame } from './components/app-frame';
export { ContentGate } from './components/content-gate';
export { CrashScreen } from './components/crash-screen';
export { ScreenStack } from './components/screen-stack';
export { SoleWindowGate } from './components/sole-window-gate';
export { TABS, TabStrip } from './components/tab-strip';
export { WarmUp } from './components/warm-up';
