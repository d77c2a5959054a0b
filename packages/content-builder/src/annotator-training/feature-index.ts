const FIRST_CELLS = 1024;

/** Numbers features in the order in which they are met. A Map is several times slower at millions of them. */
export class FeatureIndex {
  readonly features: number[] = [];
  /** Pairs of a feature and its index plus one, at most half of them in use. A feature is a 32-bit hash already. */
  private cells = new Int32Array(2 * FIRST_CELLS);

  indexOf(feature: number): number {
    const known = this.cells[this.placeOf(feature) + 1];
    if (known !== 0) return known - 1;
    const index = this.features.push(feature) - 1;
    if (4 * index < this.cells.length) this.note(feature, index);
    else {
      this.cells = new Int32Array(2 * this.cells.length);
      this.features.forEach((each, at) => this.note(each, at));
    }
    return index;
  }

  private placeOf(feature: number): number {
    const { cells } = this;
    const last = cells.length - 1;
    let at = (feature << 1) & last;
    while (cells[at + 1] !== 0 && cells[at] !== feature) at = (at + 2) & last;
    return at;
  }

  private note(feature: number, index: number): void {
    const at = this.placeOf(feature);
    this.cells[at] = feature;
    this.cells[at + 1] = index + 1;
  }
}
