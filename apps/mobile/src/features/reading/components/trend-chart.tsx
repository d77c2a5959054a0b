import type { Day } from '@mandarin/study/days';
import { COMPREHENSION_SCORES, type TrendPoint } from '@mandarin/study/reading';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Line, Text as SvgText } from 'react-native-svg';
import { layout, relief, space, textSize, typeface, usePalette } from '@/theme';

const HEIGHT = 220;
/** From the side of the screen to the inside of a card. */
const CARD_INSET = space.lg + relief.border + space.md;
const MARGIN = { top: 10, right: 8, bottom: 30, left: 44 };
const LABEL_GAP = 10;
const DOT_RADIUS = 3.5;

const dateOf = (day: Day) => format(parseISO(day), 'd MMM');

/** A dot for each day with a reading. Only neighbouring days are joined, so a day without one leaves a gap. */
export function TrendChart({ trend }: { trend: readonly TrendPoint[] }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { left, right } = useSafeAreaInsets();
  const width = Math.min(useWindowDimensions().width - left - right, layout.contentMaxWidth) - 2 * CARD_INSET;
  const last = trend.length - 1;
  const middle = Math.floor(last / 2);
  const x = (index: number) => MARGIN.left + ((width - MARGIN.left - MARGIN.right) * index) / last;
  const y = (percent: number) => MARGIN.top + (HEIGHT - MARGIN.top - MARGIN.bottom) * (1 - percent / 100);
  const dots = trend.flatMap(({ day, comprehension }, index) =>
    comprehension === null
      ? []
      : [{ day, index, percent: Math.round(comprehension), x: x(index), y: y(comprehension) }],
  );
  const dates = [
    { index: 0, anchor: 'start', text: dateOf(trend[0].day) },
    { index: middle, anchor: 'middle', text: dateOf(trend[middle].day) },
    { index: last, anchor: 'end', text: t('reading.stats.today') },
  ] as const;
  const spoken = dots.map(({ day, percent }) => t('reading.stats.trendPoint', { day: dateOf(day), percent }));
  const lettering = { fill: palette.softText, fontFamily: typeface.bold, fontSize: textSize.caption };
  const ink = { stroke: palette.reading, strokeLinecap: 'round' } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={t('reading.stats.trendLabel', { points: spoken.join(', ') })}
      style={styles.chart}
    >
      <Svg width={width} height={HEIGHT}>
        {COMPREHENSION_SCORES.map((percent) => (
          <Fragment key={percent}>
            <Line x1={x(0)} x2={x(last)} y1={y(percent)} y2={y(percent)} stroke={palette.border} />
            <SvgText {...lettering} x={x(0) - LABEL_GAP} y={y(percent) + textSize.caption / 3} textAnchor="end">
              {t('reading.percent', { percent })}
            </SvgText>
          </Fragment>
        ))}
        {dates.map(({ index, anchor, text }) => (
          <SvgText key={index} {...lettering} x={x(index)} y={y(0) + LABEL_GAP + textSize.caption} textAnchor={anchor}>
            {text}
          </SvgText>
        ))}
        {dots.map((from, at) => {
          const to = dots.at(at + 1);
          if (to?.index !== from.index + 1) return null;
          const ends = { x1: from.x, y1: from.y, x2: to.x, y2: to.y };
          return <Line key={from.day} testID="trend-link" {...ink} {...ends} strokeWidth={3} />;
        })}
        {dots.map((dot) => (
          <Circle
            key={dot.day}
            testID="trend-dot"
            {...ink}
            cx={dot.x}
            cy={dot.y}
            r={DOT_RADIUS}
            strokeWidth={2}
            fill={palette.surface}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
