export { QuizSetup } from './components/quiz-setup';
export { ReviewSession } from './components/review-session';
export { describeDueTime } from './describe-time';
export { useStudyDay, type Today } from './queries';
export { quizAt, type QuizParams } from './quiz-address';
