import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Card } from './Card';
import { Label } from './Label';
import { Spread } from './Spread';

export interface Fact {
  label: string;
  /** A fact without a value is left out. */
  value: string | undefined;
  /** A part of the fact above it. */
  nested?: boolean;
}

export function Facts({ facts }: { facts: readonly Fact[] }) {
  return (
    <Card>
      {facts
        .filter(({ value }) => value)
        .map(({ label, value, nested }) => (
          <Spread key={label} accessible style={[styles.fact, nested && styles.nested]}>
            <Label variant={nested ? 'small' : 'body'} ink="quietInk" style={styles.shrinking}>
              {label}
            </Label>
            <Label variant={nested ? 'small' : 'body'} style={styles.shrinking}>
              {value}
            </Label>
          </Spread>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { columnGap: space.normal },
  nested: { paddingLeft: space.normal },
  shrinking: { flexShrink: 1 },
});
