export { importWithTexts } from './actions';
export { OpenInReader } from './components/open-in-reader';
export { OwnTextGate } from './components/own-text-gate';
export { OwnTextList } from './components/own-text-list';
export { shelf } from './shelf';
