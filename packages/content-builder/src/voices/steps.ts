import type { Step } from '../pipeline/step';
import { voicesStep } from './voices-step';

export const VOICE_STEPS: readonly Step[] = [...(voicesStep.needs ?? []), voicesStep];
