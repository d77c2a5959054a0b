import { Stack, useLocalSearchParams } from 'expo-router';
import { ReviewSession } from '@/features/review/components/review-session';
import { quizAt, type QuizParams } from '@/features/review/quiz-address';

export default function ReviewSessionRoute() {
  const quiz = quizAt(useLocalSearchParams<QuizParams>());
  return (
    <>
      {/* On iOS a swipe to the right would otherwise go back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ReviewSession key={JSON.stringify(quiz)} quiz={quiz} />
    </>
  );
}
