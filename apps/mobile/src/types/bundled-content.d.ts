// Written from the built content pack before the app is bundled for a phone.
declare module '*/generated/bundled-content' {
  export const bundledManifest: unknown;
  /** Metro's asset id for each bundled part. */
  export const bundledAssets: Record<string, number>;
}
