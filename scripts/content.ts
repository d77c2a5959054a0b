import { buildPack } from '@mandarin/content-builder/build-pack';
import { main } from './tasks/main';
import { log } from './tasks/shell';

main(() => buildPack(log));
