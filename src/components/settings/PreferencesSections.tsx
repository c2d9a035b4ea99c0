import { LANGUAGES } from '@logbook/core/model/fields';
import type { Profile } from '@logbook/core/model/profile';
import { THEME_CHOICES } from '@logbook/core/theme/tokens';
import { LANGUAGE_NAMES } from '@logbook/core/vocabulary';
import { Linking } from 'react-native';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useTexts } from '@/contexts/TextsContext';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useProfileEdit } from '@/hooks/useProfileEdit';
import { Button, ChipsField, Notice, Section } from '../ui';

interface ChoiceProps<Value> {
  title: string;
  values: readonly Value[];
  nameOf: (value: Value) => string;
  chosen: Value;
  onChoose: (value: Value) => void;
}

function Choice<Value extends string>({
  title,
  values,
  nameOf,
  chosen,
  onChoose,
}: ChoiceProps<Value>) {
  const options = values.map((value) => ({ value, label: nameOf(value) }));
  return (
    <ChipsField
      label={title}
      role="radio"
      options={options}
      isChosen={(value) => value === chosen}
      onPress={onChoose}
    />
  );
}

export function PreferencesSections({ profile }: { profile: Profile }) {
  const { t } = useTexts();
  const appearance = useAppearance();
  const onError = useFailureToast();
  const edit = useProfileEdit();
  const permission = useNotificationPermission();

  async function switchOn() {
    const granted = await permission.ask();
    edit.mutate({ notificationsOn: true });
    return granted;
  }

  return (
    <>
      <Section title={t('settings.app')} />
      <Choice
        title={t('settings.notifications.title')}
        values={['on', 'off'] as const}
        nameOf={(value) => t(`settings.notifications.${value}`)}
        chosen={profile.notificationsOn ? 'on' : 'off'}
        onChoose={(value) =>
          value === 'on' ? void switchOn() : edit.mutate({ notificationsOn: false })
        }
      />
      {profile.notificationsOn && permission.missing && (
        <Notice tone="caution" text={t('settings.notifications.blocked')}>
          <Button
            variant="raised"
            label={t('settings.notifications.allow')}
            // After a refusal the system no longer asks, and only its settings can change the
            // answer.
            onPress={() =>
              void switchOn().then((granted) => (granted ? undefined : Linking.openSettings()))
            }
          />
        </Notice>
      )}
      <Choice
        title={t('settings.language')}
        values={LANGUAGES}
        nameOf={(language) => LANGUAGE_NAMES[language]}
        chosen={profile.language}
        onChoose={(language) => edit.mutate({ language })}
      />
      <Choice
        title={t('settings.theme.title')}
        values={THEME_CHOICES}
        nameOf={(theme) => t(`settings.theme.${theme}`)}
        chosen={appearance.choice}
        onChoose={(theme) => void appearance.choose(theme).catch(onError)}
      />
    </>
  );
}
