import type { Card } from '@mandarin/study/records';
import { useQuery } from '@tanstack/react-query';
import { memo, type ComponentProps } from 'react';
import { QueryView } from '@/components/query-view';
import { useContentPack } from '@/hooks/use-content';
import { useScript } from '@/hooks/use-script';
import { flashcardQuery } from '../queries';
import { CardBack, CardFront } from './card-faces';
import { SwipeCard } from './swipe-card';
import { TwoSidedCard } from './two-sided-card';

type ReviewCardProps = { card: Card } & Omit<ComponentProps<typeof SwipeCard>, 'children'>;

export const ReviewCard = memo(function ReviewCard({ card, ...swipe }: ReviewCardProps) {
  const query = useQuery(flashcardQuery(useContentPack(), useScript(), card));
  return (
    <QueryView query={query}>
      {(flashcard) => (
        <SwipeCard {...swipe}>
          <TwoSidedCard
            flipped={swipe.revealed}
            front={<CardFront card={card} flashcard={flashcard} onReveal={swipe.onReveal} />}
            back={<CardBack card={card} flashcard={flashcard} />}
          />
        </SwipeCard>
      )}
    </QueryView>
  );
});
