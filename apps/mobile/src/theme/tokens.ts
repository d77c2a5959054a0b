export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32, page: 48 } as const;

export const corner = { small: 8, tile: 12, button: 13, card: 16, sheet: 24, pill: 999 } as const;

export const textSize = { caption: 12, small: 14, body: 16, lead: 18, heading: 20, title: 24, display: 32 } as const;

export const typeface = { regular: 'Nunito_400Regular', bold: 'Nunito_700Bold', heavy: 'Nunito_800ExtraBold' } as const;

/** A raised surface has a border all round and a thicker bottom edge, and sinks when it is pressed. */
export const relief = { border: 2, edge: 4, sink: 2, sinkMs: 80 } as const;

export const layout = {
  touchTarget: 44,
  icon: 22,
  contentMaxWidth: 720,
  /** From this window width the tabs are a rail at the left. */
  railFromWidth: 900,
} as const;
