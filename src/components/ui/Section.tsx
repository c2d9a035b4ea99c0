import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Label } from './Label';
import { Spread } from './Spread';

interface SectionProps {
  title: string;
  /** Stands at the end of the title's line. */
  aside?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, aside, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <Spread>
        <Label
          role="heading"
          aria-level={2}
          variant="smallStrong"
          ink="quietInk"
          style={styles.title}
        >
          {title}
        </Label>
        {aside}
      </Spread>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.tight },
  title: { flexShrink: 1, textTransform: 'uppercase', letterSpacing: 0.5 },
});
