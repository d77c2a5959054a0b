/** One character of a text. `token` counts its section's title first, then the rest. */
export interface TextPlace {
  section: number;
  token: number;
  offset: number;
}

export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}
