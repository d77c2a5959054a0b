import { NotFound } from '@/components/query-view';
import { Screen } from '@/components/screen';

export default function NotFoundRoute() {
  return (
    <Screen>
      <NotFound />
    </Screen>
  );
}
