export { WritingPractice } from './components/writing-practice';
export { openPractice } from './navigation';
