/** Short paragraphs share a section up to this length, which is about a phone's screen. */
const USUAL_LENGTH = 120;
/** A longer paragraph is cut, so that annotating a section never takes much more than a frame. */
export const LONGEST_SECTION = 300;

/** The better places to cut come first: after a sentence, after a clause, at a space. */
const CUTS = [/^[^]*[。！？!?][”’」』）]*/, /^[^]*[，；：、,;]/, /^[^]* /];

function cutAt(text: string, from: number): number {
  const window = text.slice(from, from + LONGEST_SECTION);
  const cut = CUTS.map((pattern) => pattern.exec(window)?.[0].length ?? 0).find((length) => length > 0);
  return from + (cut ?? window.replace(/[\ud800-\udbff]$/, '').length);
}

/** Cuts a prepared text into the sections that are annotated one by one. Joined, they are the text again. */
export function sectionsOf(text: string): string[] {
  const sections: string[] = [];
  let start = 0;
  for (let at = 0; at < text.length;) {
    const lineEnd = text.indexOf('\n', at) + 1 || text.length;
    if (at > start && lineEnd - start > USUAL_LENGTH) {
      sections.push(text.slice(start, at));
      start = at;
    }
    for (; lineEnd - start > LONGEST_SECTION + 1; start += sections[sections.length - 1].length) {
      sections.push(text.slice(start, cutAt(text, start)));
    }
    at = lineEnd;
  }
  return start < text.length ? [...sections, text.slice(start)] : sections;
}
