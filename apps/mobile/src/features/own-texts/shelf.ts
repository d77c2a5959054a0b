import { textShelf } from '@mandarin/study/texts';
import { keyValue } from '@/lib/storage/key-value';

export const shelf = textShelf(keyValue);
