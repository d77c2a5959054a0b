/** A pack that characters can be saved to: "Saved from reading" or one of the learner's own. */
export interface SavedPack {
  id: string;
  name: string;
  /** In the order of saving. */
  characterIds: readonly string[];
}

export interface LevelPack extends SavedPack {
  level: number;
}
