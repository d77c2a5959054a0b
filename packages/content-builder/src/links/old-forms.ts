import type { GlyphInfo } from '@mandarin/content/characters';
import { OLD_SCRIPTS, type OldForm } from '@mandarin/content/links';
import { requireData } from '../package-files';

/** The tracings are drawn at ten times the size of their view box, with y pointing up. */
const PATH_SCALE = 10;

function parseTracing(image: string): Omit<OldForm, 'script'> | null {
  const svg = decodeURIComponent(image);
  const [, width, height] = /viewBox="0 0 ([\d.]+) ([\d.]+)"/.exec(svg) ?? [];
  const path = [...svg.matchAll(/<path d="([^"]+)"/g)].map(([, data]) => data.replace(/\s+/g, ' ')).join('');
  return path && width ? { width: PATH_SCALE * Number(width), height: PATH_SCALE * Number(height), path } : null;
}

/** chinese-lexicon's tracings of each glyph's early forms. A glyph that only simplifies another has that one's. */
export function readOldForms(glyphs: readonly string[], infos: ReadonlyMap<string, GlyphInfo>): Map<string, OldForm[]> {
  const images: Record<string, Record<string, string | undefined>> = requireData(
    'chinese-lexicon/etymology/etymologyImages.js',
  );
  const formsOf = (glyph: string) =>
    OLD_SCRIPTS.flatMap((script) => {
      const tracing = parseTracing(images[script][glyph] ?? '');
      return tracing ? { script, ...tracing } : [];
    });
  return new Map(
    glyphs.flatMap((glyph) => {
      const info = infos.get(glyph);
      const own = formsOf(glyph);
      const forms = own.length || !info || info.inTraditional ? own : formsOf(info.traditional);
      return forms.length ? [[glyph, forms] as const] : [];
    }),
  );
}
