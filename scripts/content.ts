import { buildPack } from '@mandarin/content-builder/build-pack';
import { log, main } from './tasks/shell';

main(() => buildPack(log));
