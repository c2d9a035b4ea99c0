import type { Companion } from '@logbook/core/model/profile';
import { useState } from 'react';
import { useTexts } from '@/contexts/TextsContext';
import { useLogbookEdit } from '@/hooks/useLogbook';
import { CompanionForm } from '../account/CompanionForm';
import { Button, Card, IconAction, ListRow, Section } from '../ui';
import { CompanionLimitNotice } from './CompanionLimitNotice';

/** A companion is deactivated and never erased, because old trips name them. The last active one has to stay. */
export function CompanionsSection({ companions }: { companions: readonly Companion[] }) {
  const { t } = useTexts();
  const [editing, setEditing] = useState<{ id?: string } | null>(null);
  const toggle = useLogbookEdit((logbook, companion: Companion) =>
    logbook.update('companion', companion.id, { active: !companion.active }),
  );
  const activeCount = companions.filter(({ active }) => active).length;
  const close = () => setEditing(null);

  const form = (companion?: Companion) => (
    <Card key={companion?.id}>
      <CompanionForm companion={companion} onSaved={close} onCancel={close} />
      {companion && (activeCount > 1 || !companion.active) && (
        <Button
          variant="plain"
          label={t(
            companion.active ? 'settings.companions.deactivate' : 'settings.companions.activate',
          )}
          onPress={() => toggle.mutate(companion)}
        />
      )}
    </Card>
  );
  const row = ({ id, name, relation, active }: Companion) => (
    <ListRow
      key={id}
      icon={active ? 'person-outline' : 'person-remove-outline'}
      title={name}
      detail={active ? relation : t('settings.companions.inactive', { relation })}
      trailing={
        !editing && (
          <IconAction
            icon="create-outline"
            label={t('settings.companions.edit', { name })}
            onPress={() => setEditing({ id })}
          />
        )
      }
    />
  );

  return (
    <Section title={t('settings.companions.title')}>
      {companions.map((companion) =>
        companion.id === editing?.id ? form(companion) : row(companion),
      )}
      <CompanionLimitNotice />
      {editing && !editing.id && form()}
      {!editing && (
        <Button
          variant="raised"
          icon="add"
          label={t('settings.companions.add')}
          onPress={() => setEditing({})}
        />
      )}
    </Section>
  );
}
