import { TEXT_LIMITS, type Coordinate } from '@logbook/core/model/fields';
import { useLayoutEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTexts } from '@/contexts/TextsContext';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';
import { space } from '@/theme';
import { ListRow, TextField } from '../ui';
import type { FieldProps } from '../ui/Field';

export interface PlaceValue {
  name: string;
  /** Null for a name that the search does not know, or that was typed offline. */
  coordinate: Coordinate | null;
}

interface PlaceFieldProps extends FieldProps {
  value: PlaceValue;
  onChange: (value: PlaceValue) => void;
}

const SUGGESTIONS = 4;

/** Suggests the server's places while the learner types. Any text is accepted, so the field also works offline. */
export function PlaceField({ value, onChange, label, hint, error }: PlaceFieldProps) {
  const { t } = useTexts();
  const [query, setQuery] = useState('');
  const { places, problem } = usePlaceSearch(query);

  // A name typed in full gets its pin without a tap. A later effect could undo the next keystroke.
  const typedInFull = value.coordinate
    ? undefined
    : places.find(({ name }) => name.toLowerCase() === value.name.trim().toLowerCase());
  useLayoutEffect(() => {
    if (typedInFull)
      onChange({ name: value.name, coordinate: { lat: typedInFull.lat, lon: typedInFull.lon } });
  }, [typedInFull, onChange, value.name]);

  return (
    <View style={styles.field}>
      <TextField
        label={label}
        hint={problem ? t(`tripForm.placeSearch.${problem}`) : hint}
        error={error}
        value={value.name}
        placeholder={t('tripForm.placeSearch.placeholder')}
        maxLength={TEXT_LIMITS.place}
        autoCorrect={false}
        autoComplete="off"
        autoCapitalize="words"
        onChangeText={(name) => {
          setQuery(name);
          onChange({ name, coordinate: null });
        }}
      />
      {places.slice(0, SUGGESTIONS).map(({ name, lat, lon }) => (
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
