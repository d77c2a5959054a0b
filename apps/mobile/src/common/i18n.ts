import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from '@/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React renders every string as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});

const MOST_REMEMBERED = 2000;

/** The same function, which works out its answer to the same plain arguments only once. */
function remembering<Work extends (...args: never[]) => unknown>(work: Work): Work {
  const answers = new Map<string, unknown>();
  return new Proxy(work, {
    apply(target, self, args) {
      const question = JSON.stringify(args);
      if (answers.size >= MOST_REMEMBERED) answers.clear();
      if (!answers.has(question)) answers.set(question, Reflect.apply(target, self, args));
      return answers.get(question);
    },
  });
}

// Looking texts up was a tenth of what drawing a screen cost. All that use a language share one `t`, which remembers.
const fixedT = i18next.getFixedT.bind(i18next);
Object.assign(i18next, {
  getFixedT: remembering((...args: Parameters<typeof fixedT>) => remembering(fixedT(...args))),
});

export const i18n = i18next;

/** For tiles and rows, where a `useTranslation` in each would cost more than the rest of it. */
export const t = i18next.getFixedT(i18next.language);
