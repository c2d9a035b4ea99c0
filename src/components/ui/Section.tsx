import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Label } from './Label';

interface SectionProps {
  title: string;
  /** Stands at the end of the title's line. */
  aside?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, aside, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.head}>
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
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.tight },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.tight,
  },
  title: { flexShrink: 1, textTransform: 'uppercase', letterSpacing: 0.5 },
});
