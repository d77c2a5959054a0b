import type { Page } from '@playwright/test';

declare global {
  /** Every utterance that the app has asked for. A test moves one along by calling its handlers. */
  var utterances: SpeechSynthesisUtterance[];
}

/** Headless Chromium has no voices, so its speech engine is replaced. Call it before `goto`. */
export async function installVoices(page: Page, voices: Partial<SpeechSynthesisVoice>[]): Promise<void> {
  await page.addInitScript((installed) => {
    globalThis.utterances = [];
    Object.assign(globalThis, { SpeechSynthesisUtterance: function Utterance() {} });
    Object.assign(speechSynthesis, {
      getVoices: () => installed,
      speak(utterance) {
        utterances.push(utterance);
        utterance.onstart({});
      },
      // Browsers report a cancelled utterance as an error.
      cancel: () => void Promise.resolve(utterances.at(-1)).then((utterance) => utterance?.onerror?.({})),
    });
  }, voices);
}

export const textsSaid = (page: Page): Promise<string[]> => page.evaluate(() => utterances.map(({ text }) => text));
