import { GLYPH_SIDE, mainlandIndex, type Stroke } from '@mandarin/content/strokes';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '@/components/app-text';
import { RaisedButton } from '@/components/raised-button';
import { useRegion } from '@/hooks/use-region';
import { usePalette } from '@/theme';
import { useGlyphStrokes } from '../queries';
import type { StrokeColors } from '../types';
import { useStrokePlayback } from '../use-stroke-playback';
import { BrushedStroke } from './brushed-stroke';
import { GlyphDrawing } from './glyph-drawing';
import { StandardName } from './standard-notes';
import { GRID_SIDE, StrokeOrderFrame } from './stroke-order-frame';

const FAINT_OPACITY = 0.2;
const NO_STROKES: readonly Stroke[] = [];
const CONTROLS = [
  { event: 'previous', icon: 'chevron-left' },
  { event: 'replay', icon: 'replay' },
  { event: 'next', icon: 'chevron-right' },
] as const;

interface StrokeOrderProps {
  glyph: string;
  colors?: StrokeColors;
  /** The mainland indexes of strokes to light: the animation stops and the other strokes fade. */
  lit?: readonly number[];
  /** Shown beside the grid, above the stroke count. */
  children?: ReactNode;
  /** Further buttons for the row of controls. */
  actions?: ReactNode;
}

function StrokePlayer({ glyph, colors, lit, children, actions }: StrokeOrderProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { data } = useGlyphStrokes(glyph);
  const strokes = data?.strokes ?? NO_STROKES;
  const { shown, brush, run, send } = useStrokePlayback(strokes);
  const total = strokes.length;
  const dry = brush === 'lifted' ? shown : shown - 1;
  const knownAs = (index: number) => (data ? mainlandIndex(data, index) : index);
  const isInked = (index: number) => index < dry && (!lit?.length || dry < total || lit.includes(knownAs(index)));
  const colorOf = (index: number) => palette[colors?.[knownAs(index)] ?? 'text'];

  const litKey = lit?.join();
  useEffect(() => {
    if (litKey && total > 0) send('finish');
  }, [litKey, send, total]);

  const progress = dry === total ? t('strokes.count', { count: total }) : t('strokes.position', { shown, total });
  const beside = (
    <>
      {children}
      {data !== undefined && (
        <AppText variant="small" color="softText" aria-live={brush === 'to-the-end' ? 'off' : 'polite'}>
          {data ? progress : t('strokes.none')}
        </AppText>
      )}
      {data && <StandardName drawing={data} />}
      {data?.drawnAs && (
        <AppText variant="caption" color="softText">
          {t('strokes.variant', { form: data.drawnAs })}
        </AppText>
      )}
    </>
  );
  const controls = (
    <>
      {data !== null &&
        CONTROLS.map(({ event, icon }) => (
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
      {data ? (
        <Svg width={GRID_SIDE} height={GRID_SIDE} viewBox={`0 0 ${GLYPH_SIDE} ${GLYPH_SIDE}`}>
          {strokes.map(({ outline }, index) => (
            <Path key={index} d={outline} fill={colorOf(index)} fillOpacity={isInked(index) ? 1 : FAINT_OPACITY} />
          ))}
          {dry < shown && <BrushedStroke key={`${run} ${dry}`} stroke={strokes[dry]} color={colorOf(dry)} />}
        </Svg>
      ) : (
        <GlyphDrawing glyph={glyph} size={GRID_SIDE} />
      )}
    </StrokeOrderFrame>
  );
}

/** A glyph on a practice grid, written stroke by stroke, with controls to replay it and to step through it. */
export function StrokeOrder(props: StrokeOrderProps) {
  return <StrokePlayer key={`${props.glyph} ${useRegion()}`} {...props} />;
}
