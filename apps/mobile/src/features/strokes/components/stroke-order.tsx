import { GLYPH_SIDE, type GlyphStrokes } from '@mandarin/content/strokes';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '@/components/app-text';
import { RaisedButton } from '@/components/raised-button';
import { usePalette } from '@/theme';
import { useGlyphStrokes } from '../queries';
import type { StrokeColors } from '../types';
import { useStrokePlayback } from '../use-stroke-playback';
import { BrushedStroke } from './brushed-stroke';
import { GlyphDrawing } from './glyph-drawing';
import { GRID_SIDE, StrokeOrderFrame } from './stroke-order-frame';

const FAINT_OPACITY = 0.2;
const CONTROLS = [
  { event: 'previous', icon: 'chevron-left' },
  { event: 'replay', icon: 'replay' },
  { event: 'next', icon: 'chevron-right' },
] as const;

interface StrokeOrderProps {
  glyph: string;
  colors?: StrokeColors;
  /** The indexes of strokes to light: the animation stops and the other strokes fade. */
  lit?: readonly number[];
  /** Shown beside the grid, above the stroke count. */
  children?: ReactNode;
  /** Further buttons for the row of controls. */
  actions?: ReactNode;
}

function StrokePlayer({ drawing, colors, lit, children, actions }: StrokeOrderProps & { drawing: GlyphStrokes }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { glyph, strokes, drawnAs } = drawing;
  const { shown, brush, run, send } = useStrokePlayback(strokes);
  const total = strokes.length;
  const dry = brush === 'lifted' ? shown : shown - 1;
  const isInked = (index: number) => index < dry && (!lit?.length || dry < total || lit.includes(index));
  const colorOf = (index: number) => palette[colors?.[index] ?? 'text'];

  const litKey = lit?.join();
  useEffect(() => {
    if (litKey) send('finish');
  }, [litKey, send]);

  const beside = (
    <>
      {children}
      <AppText variant="small" color="softText" aria-live={brush === 'to-the-end' ? 'off' : 'polite'}>
        {dry === total ? t('strokes.count', { count: total }) : t('strokes.position', { shown, total })}
      </AppText>
      {drawnAs && (
        <AppText variant="caption" color="softText">
          {t('strokes.variant', { form: drawnAs })}
        </AppText>
      )}
    </>
  );
  const controls = (
    <>
      {CONTROLS.map(({ event, icon }) => (
        <RaisedButton
          key={event}
          kind="plain"
          iconOnly
          icon={icon}
          label={t(`strokes.${event}`)}
          onPress={() => send(event)}
        />
      ))}
      {actions}
    </>
  );
  return (
    <StrokeOrderFrame label={t('strokes.diagram', { glyph })} beside={beside} controls={controls}>
      <Svg width={GRID_SIDE} height={GRID_SIDE} viewBox={`0 0 ${GLYPH_SIDE} ${GLYPH_SIDE}`}>
        {strokes.map(({ outline }, index) => (
          <Path key={index} d={outline} fill={colorOf(index)} fillOpacity={isInked(index) ? 1 : FAINT_OPACITY} />
        ))}
        {dry < shown && <BrushedStroke key={`${run} ${dry}`} stroke={strokes[dry]} color={colorOf(dry)} />}
      </Svg>
    </StrokeOrderFrame>
  );
}

/** A glyph on a practice grid, written stroke by stroke, with controls to replay it and to step through it. */
export function StrokeOrder(props: StrokeOrderProps) {
  const { t } = useTranslation();
  const { glyph, children, actions } = props;
  const { data } = useGlyphStrokes(glyph);
  if (data) return <StrokePlayer key={glyph} {...props} drawing={data} />;

  const beside = (
    <>
      {children}
      {data === null && (
        <AppText variant="small" color="softText">
          {t('strokes.none')}
        </AppText>
      )}
    </>
  );
  return (
    <StrokeOrderFrame label={glyph} beside={beside} controls={actions}>
      <GlyphDrawing glyph={glyph} size={GRID_SIDE} />
    </StrokeOrderFrame>
  );
}
