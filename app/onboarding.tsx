import { zodResolver } from '@hookform/resolvers/zod';
import { EMPTY_ONBOARDING, onboardingSchema } from '@logbook/core/profile/rules';
import { FormProvider, useForm } from 'react-hook-form';
import { CompanionFields } from '@/components/account/CompanionFields';
import { DeleteAccountButton } from '@/components/account/DeleteAccountButton';
import { ProfileFields } from '@/components/account/ProfileFields';
import { SignOutButton } from '@/components/account/SignOutButton';
import { TakeOverNotice } from '@/components/account/TakeOverNotice';
import { useBirthDateQuestion } from '@/components/account/useBirthDateQuestion';
import { CarryOverFields } from '@/components/carryOver/CarryOverFields';
import { Button, Label, Screen, Section } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useOnboarding } from '@/hooks/useOnboarding';
import { useToday } from '@/hooks/useToday';

export default function Onboarding() {
  const { t } = useTexts();
  const form = useForm({
    resolver: zodResolver(onboardingSchema(useToday())),
    defaultValues: EMPTY_ONBOARDING,
  });
  const save = useOnboarding();
  const birthDate = useBirthDateQuestion();
  const submit = form.handleSubmit((values) =>
    birthDate.confirm(values, () => save.mutate(values)),
  );
  const footer = (
    <>
      {Object.keys(form.formState.errors).length > 0 && (
        <Label variant="small" ink="danger" centred>
          {t('tripForm.checkFields')}
        </Label>
      )}
      <Button
        label={t('common.save')}
        busy={save.isPending || save.isSuccess}
        onPress={() => void submit()}
      />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen first title={t('account.onboarding.title')} footer={footer}>
        <TakeOverNotice />
        <Section title={t('account.onboarding.you')} />
        <ProfileFields />
        <Section title={t('account.onboarding.companion')} />
        <CompanionFields />
        <Label variant="small" ink="quietInk">
          {t('account.onboarding.more')}
        </Label>
        <Section title={t('protocol.paper.title')} />
        <CarryOverFields />
        <SignOutButton variant="plain" />
        <DeleteAccountButton />
        {birthDate.dialog}
      </Screen>
    </FormProvider>
  );
}
