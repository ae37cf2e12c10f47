import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Figure } from '../../../core/content/figure';
import { space, useLayout } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';
import { BarGraph } from './BarGraph';
import { CumulativeRecord } from './CumulativeRecord';
import { DataSheet } from './DataSheet';
import { LineGraph } from './LineGraph';
import { Scatterplot } from './Scatterplot';

const WIDEST = 520;
/** The page's gutters, and the card's padding and border. */
const USUAL_MARGINS = 2 * (space.md + space.sm + 1);

function Graph({ figure, width }: { figure: Exclude<Figure, { type: 'table' }>; width: number }) {
  switch (figure.type) {
    case 'line':
      return <LineGraph figure={figure} width={width} />;
    case 'bar':
      return <BarGraph figure={figure} width={width} />;
    case 'cumulative':
      return <CumulativeRecord figure={figure} width={width} />;
    case 'scatter':
      return <Scatterplot figure={figure} width={width} />;
  }
}

/** Lays a figure out for the room that it has, so that its lettering never shrinks. */
export const FigureView = memo(function FigureView({
  figure,
  caption,
}: {
  figure: Figure;
  caption?: string;
}) {
  const { t } = useTranslation();
  const window = useLayout();
  const [measured, setMeasured] = useState(0);
  const [described, setDescribed] = useState(false);
  const width = Math.floor(Math.min(WIDEST, measured || window.width - USUAL_MARGINS));
  return (
    <Card role="figure" style={styles.card}>
      <View onLayout={event => setMeasured(event.nativeEvent.layout.width)} style={styles.stage}>
        {figure.type === 'table' ? (
          <DataSheet figure={figure} width={width} />
        ) : (
          <View accessible role="img" aria-label={figure.alt} style={{ width }}>
            <Graph figure={figure} width={width} />
          </View>
        )}
      </View>
      {!!caption && (
        <Text variant="small" color="secondary" center style={styles.caption}>
          {caption}
        </Text>
      )}
      <Button
        small
        variant="quiet"
        icon={described ? ChevronUp : ChevronDown}
        label={t(described ? 'figure.hideDescription' : 'figure.describe')}
        aria-expanded={described}
        onPress={() => setDescribed(!described)}
        style={styles.toggle}
      />
      {described && (
        <Text variant="small" style={styles.description}>
          {figure.alt}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: space.sm, paddingBottom: 0 },
  stage: { alignItems: 'center', overflow: 'hidden' },
  caption: { paddingHorizontal: space.sm, paddingTop: space.row },
  toggle: { alignSelf: 'flex-end' },
  description: { paddingHorizontal: space.sm, paddingBottom: space.md },
});
