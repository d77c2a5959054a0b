export { Destinations } from './components/destinations';
export { DueBanner } from './components/due-banner';
export { StreakPill } from './components/streak-pill';
export { TodayCard } from './components/today-card';
