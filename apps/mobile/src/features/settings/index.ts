export { About } from './components/about';
export { DailyGoalField } from './components/daily-goal-field';
export { DataSettings } from './components/data-settings';
export { ImportRow } from './components/import-row';
export { ScriptChoice } from './components/script-choice';
export { StartLevelChoice } from './components/start-level-choice';
export { StudySettings } from './components/study-settings';
export { ZoneSettings } from './components/zone-settings';
