export { ImportScreen as default } from '@/features/word-lists';
