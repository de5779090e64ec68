import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../config/theme';
import { Shimmer } from '../device/Shimmer';
import { Card } from './Card';

const block = { backgroundColor: colors.hairline, borderRadius: 6 };

// The shimmer library reads plain styles, not classes.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  tile: { ...block, width: 40, height: 40, borderRadius: 10 },
  lines: { flex: 1, gap: 8 },
  title: { ...block, width: '70%', height: 14 },
  detail: { ...block, width: '45%', height: 12 },
  card: { gap: 14 },
});

interface Props {
  /** How many cards to sketch. */
  count?: number;
  /** Adds a block this high to each, where a chart or text will be. */
  height?: number;
}

export function Skeleton({ count = 4, height }: Props): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Shimmer>
            <View style={styles.card}>
              <View style={styles.row}>
                <View style={styles.tile} />
                <View style={styles.lines}>
                  <View style={styles.title} />
                  <View style={styles.detail} />
                </View>
              </View>
              {height ? <View style={{ ...block, height }} /> : null}
            </View>
          </Shimmer>
        </Card>
      ))}
    </View>
  );
}
