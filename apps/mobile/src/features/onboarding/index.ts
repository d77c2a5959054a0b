export { Onboarding } from './components/onboarding';
