import type { Step } from '../pipeline/step';
import { chenWangStep } from './chen-wang-step';
import { chuLoStep } from './chu-lo-step';
import { gcinStep } from './gcin-step';
import { voicesStep } from './voices-step';
import { yaLiStep } from './ya-li-step';
import { yueTanFirstStep } from './yue-tan-first-step';
import { yueTanSecondStep } from './yue-tan-second-step';

export const VOICE_STEPS: readonly Step[] = [
  chenWangStep,
  yaLiStep,
  gcinStep,
  chuLoStep,
  yueTanFirstStep,
  yueTanSecondStep,
  voicesStep,
];
