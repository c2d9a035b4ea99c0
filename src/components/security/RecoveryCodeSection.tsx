import { formatRecoveryCode, passwordProofSchema } from '@logbook/core/api/account';
import { useState } from 'react';
import { useTexts } from '@/contexts/TextsContext';
import { renewRecoveryCode } from '@/hooks/useSecurity';
import { Button, Card, Label, Section } from '../ui';
import { PasswordForm } from './PasswordForm';

/** Digits on each of two lines. */
const HALF = 12;

export function RecoveryCodeSection() {
  const { t } = useTexts();
  const [code, setCode] = useState<string | null>(null);
  return (
    <Section title={t('security.recoveryCode.title')}>
      <Label variant="small" ink="quietInk">
        {t('security.recoveryCode.about')}
      </Label>
      {code ? (
        <Card>
          <Label testID="recovery-code" variant="title" centred selectable>
            {[code.slice(0, HALF), code.slice(HALF)].map(formatRecoveryCode).join('\n')}
          </Label>
          <Label variant="small" ink="quietInk" centred>
            {t('security.recoveryCode.keep')}
          </Label>
          <Button label={t('security.recoveryCode.done')} onPress={() => setCode(null)} />
        </Card>
      ) : (
        <PasswordForm
          action={t('security.recoveryCode.action')}
          schema={passwordProofSchema}
          send={async (proof) => setCode(await renewRecoveryCode(proof))}
        />
      )}
    </Section>
  );
}
