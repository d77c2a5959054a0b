// In a browser each detector listens for itself, so the library can wait for the first screen that has one.
export { View as GestureRoot } from 'react-native';
