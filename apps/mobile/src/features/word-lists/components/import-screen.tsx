import type { ListImport } from '@mandarin/study/list-import';
import { useState } from 'react';
import type { Preview } from '../preview';
import { DoneStep } from './done-step';
import { PreviewStep } from './preview-step';
import { SourceStep } from './source-step';

export function ImportScreen() {
  const [preview, setPreview] = useState<Preview | null>(null);
  const [done, setDone] = useState<ListImport | null>(null);
  if (done) return <DoneStep done={done} onUndone={() => setDone(null)} />;
  if (preview) return <PreviewStep preview={preview} onImported={setDone} onStartOver={() => setPreview(null)} />;
  return <SourceStep onRead={setPreview} />;
}
