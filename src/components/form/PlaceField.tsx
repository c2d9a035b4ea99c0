import { TEXT_LIMITS, type Coordinate } from '@logbook/core/model/fields';
import { typedPlace } from '@logbook/core/tripForm/prefill';
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTexts } from '@/contexts/TextsContext';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';
import { space } from '@/theme';
import { ListRow, TextField } from '../ui';
import type { FieldProps } from '../ui/Field';

interface PlaceValue {
  name: string;
  /** Null for a name that means no known place, or several. */
  coordinate: Coordinate | null;
}

interface PlaceFieldProps extends FieldProps {
  value: PlaceValue;
  onChange: (value: PlaceValue) => void;
}

const SUGGESTIONS = 4;
/**
 * The tap that takes the focus away must land before the list closes and moves what is below it.
 */
const CLOSE_AFTER_MS = 250;

/** Suggests places while the learner types. Any text is accepted. */
export function PlaceField({ value, onChange, label, hint, error }: PlaceFieldProps) {
  const { t } = useTexts();
  const [query, setQuery] = useState('');
  const [isLeft, setLeft] = useState(false);
  const places = usePlaceSearch(query);
  useEffect(() => {
    if (!isLeft) return;
    const timer = setTimeout(() => setQuery(''), CLOSE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isLeft]);

  return (
    <View style={styles.field} onFocus={() => setLeft(false)} onBlur={() => setLeft(true)}>
      <TextField
        label={label}
        hint={places?.length === 0 ? t('tripForm.placeSearch.noMatch') : hint}
        error={error}
        value={value.name}
        placeholder={t('tripForm.placeSearch.placeholder')}
        maxLength={TEXT_LIMITS.place}
        autoCorrect={false}
        autoComplete="off"
        autoCapitalize="words"
        onChangeText={(name) => {
          setQuery(name);
          onChange(typedPlace(name));
        }}
      />
      {places?.slice(0, SUGGESTIONS).map(({ name, lat, lon }) => (
        <ListRow
          key={name}
          icon="location-outline"
          title={name}
          onPress={() => {
            Keyboard.dismiss();
            setQuery('');
            onChange({ name, coordinate: { lat, lon } });
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.hair } });
