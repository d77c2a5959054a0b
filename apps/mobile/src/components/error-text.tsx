import type { ReactNode } from 'react';
import { AppText } from './app-text';

/** Says what went wrong, beside the control that it concerns. Screen readers announce it. */
export function ErrorText({ children }: { children: ReactNode }) {
  return (
    <AppText variant="small" color="danger" role="alert">
      {children}
    </AppText>
  );
}
