import { StyleSheet, View } from 'react-native';
import { Icon, Label } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { corner, space } from '@/theme';
import { extentOfContent, type MapContent } from './mapContent';
import { MapDrawing } from './MapDrawing';

interface TripMapProps extends MapContent {
  /** What the map shows, for screen readers. */
  label: string;
  /** Stands in while there is nothing to draw. */
  emptyText?: string;
  height?: number;
  /** Takes the screen's free height as well. */
  grows?: boolean;
}

export function TripMap({ label, emptyText, height = 220, grows, ...content }: TripMapProps) {
  const { palette } = useAppearance();
  const extent = extentOfContent(content);
  const frame = [
    styles.frame,
    { minHeight: height, backgroundColor: palette.bar, borderColor: palette.hairline },
    grows && styles.grows,
  ];
  if (!extent) {
    return (
      <View style={[frame, styles.empty]}>
        <Icon name="map-outline" size={space.section} />
        {emptyText ? (
          <Label variant="small" ink="quietInk" centred>
            {emptyText}
          </Label>
        ) : null}
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label={label} style={frame}>
      <MapDrawing extent={extent} {...content} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderWidth: 1, borderRadius: corner.card, pointerEvents: 'none' },
  grows: { flexGrow: 1 },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    padding: space.normal,
  },
});
