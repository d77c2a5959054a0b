import type { LayoutChangeEvent } from 'react-native';

/** A phone's lists always know where they are. */
export function reportScrollPosition(_event: LayoutChangeEvent): void {}
