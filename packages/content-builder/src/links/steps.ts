import { linksStep } from './links-step';
import { lookAlikesStep } from './look-alikes-step';
import { rosterStep } from './roster-step';
import { structureStep } from './structure-step';

export const LINK_STEPS = [rosterStep, structureStep, lookAlikesStep, linksStep];
