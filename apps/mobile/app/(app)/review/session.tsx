import { Stack, useLocalSearchParams } from 'expo-router';
import { quizAt, ReviewSession, type QuizParams } from '@/features/review';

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
