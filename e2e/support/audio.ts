import type { Page } from '@playwright/test';

declare global {
  /** Every audio element that the app has made: the seconds that it has played, and when on the page's clock it began. */
  var sounds: { element: HTMLAudioElement; from: number; to: number; soundedAt: number }[];
}

/** expo-av's audio elements are not in the document, so they are collected as they are made. Call it before `goto`. */
export async function watchSounds(page: Page): Promise<void> {
  await page.addInitScript(() => {
    globalThis.sounds = [];
    globalThis.Audio = class extends Audio {
      constructor(url = '') {
        super(url);
        const sound = { element: this, from: NaN, to: NaN, soundedAt: NaN };
        this.addEventListener(
          'playing',
          () => Object.assign(sound, { from: this.currentTime, soundedAt: performance.now() }),
          { once: true },
        );
        const notePosition = () => (sound.to = this.currentTime || sound.to);
        this.addEventListener('timeupdate', notePosition);
        // On a busy page a short sound can be over, and unloaded, before its first `timeupdate`.
        this.pause = () => {
          notePosition();
          super.pause();
        };
        sounds.push(sound);
      }
    };
  });
}

export const secondsPlayed = (page: Page): Promise<number> => page.evaluate(() => sounds.at(-1)?.to ?? 0);

export const soundsPlaying = (page: Page): Promise<number> =>
  page.evaluate(() => sounds.filter(({ element }) => !element.paused).length);

interface Highlight {
  text: string;
  /** The audio element's own clock when the highlight moved there. */
  ms: number;
}

/** Resolves with the next `count` words that the Reader highlights. */
export const nextHighlights = (page: Page, count: number): Promise<Highlight[]> =>
  page.evaluate(
    (wanted) =>
      new Promise((resolve) => {
        const seen: Highlight[] = [];
        let last: Element | undefined;
        const observer = new MutationObserver(() => {
          const spoken = [...document.querySelectorAll('[data-testid=spoken]')];
          if (!spoken[0] || spoken[0] === last) return;
          last = spoken[0];
          const text = spoken.map(({ textContent }) => textContent).join('');
          seen.push({ text, ms: 1000 * (sounds.at(-1)?.element.currentTime ?? NaN) });
          if (seen.length < wanted) return;
          observer.disconnect();
          resolve(seen);
        });
        observer.observe(document.body, { subtree: true, attributeFilter: ['data-testid'] });
      }),
    count,
  );
