import { newCar, type CarDraft } from '@logbook/core/cars/cars';
import { plateField } from '@logbook/core/tripForm/details';
import { useState } from 'react';
import { PLATE_INPUT } from '@/components/form/CarField';
import { Button, ChipsField, Section, TextField } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useCars } from '@/hooks/useCars';
import { useLogbookEdit } from '@/hooks/useLogbook';

export function CarsSection() {
  const { t } = useTexts();
  const cars = useCars().data?.all ?? [];
  const saving = useLogbookEdit((logbook, car: CarDraft) => logbook.save('car', car));
  const [typed, setTyped] = useState('');
  const [isRefused, setRefused] = useState(false);

  function add() {
    const car = newCar(plateField.safeParse(typed).data ?? '');
    setRefused(car.id === '');
    if (car.id !== '') saving.mutate(car, { onSuccess: () => setTyped('') });
  }

  function toggle(id: string) {
    const car = cars.find((other) => other.id === id);
    if (car) saving.mutate({ ...car, active: !car.active });
  }

  return (
    <Section title={t('tripForm.cars.title')}>
      {cars.length > 0 && (
        <ChipsField
          label={t('tripForm.cars.offered')}
          hint={t('tripForm.cars.offeredHint')}
          role="checkbox"
          options={cars.map(({ id, plate }) => ({ value: id, label: plate }))}
          isChosen={(id) => cars.some((car) => car.id === id && car.active)}
          onPress={toggle}
        />
      )}
      <TextField
        {...PLATE_INPUT}
        label={t(cars.length > 0 ? 'tripForm.cars.newPlate' : 'tripForm.plate')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={add}
        error={isRefused ? t('tripForm.cars.noPlate') : undefined}
      />
      <Button variant="raised" icon="add" label={t('tripForm.cars.add')} onPress={add} />
    </Section>
  );
}
