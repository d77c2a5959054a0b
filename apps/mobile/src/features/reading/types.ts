/** One character of a passage. `token` counts the title's tokens first, then the text's. */
export interface Place {
  token: number;
  offset: number;
}

export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}
