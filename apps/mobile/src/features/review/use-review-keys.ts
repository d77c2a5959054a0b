import { GRADES, type Grade } from '@mandarin/study/records';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { onKeyPress } from '@/lib/key-presses';
import { GRADE_LOOKS } from './grades';

const REVEAL_KEYS = [' ', 'Enter'];

/** Space or Enter reveals; the arrows, or 1 to 3, grade. */
export function useReviewKeys(reveal: () => void, grade: (grade: Grade) => void): void {
  useFocusEffect(
    useCallback(
      () =>
        onKeyPress((key, onControl) => {
          const pressed = GRADES.find((candidate) => GRADE_LOOKS[candidate].keys.includes(key));
          const reveals = REVEAL_KEYS.includes(key) && !onControl;
          if (pressed) grade(pressed);
          if (reveals) reveal();
          return pressed !== undefined || reveals;
        }),
      [reveal, grade],
    ),
  );
}
