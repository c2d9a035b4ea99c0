import { Card, Label, Screen, Waiting } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useTotalKm } from '@/hooks/useLogbook';

export default function Home() {
  const { t, km } = useTexts();
  const total = useTotalKm();
  return (
    <Screen first title={t('common.appName')}>
      {total.data === undefined ? <Waiting on={[total]} /> : <Card><Label testID="total-km" variant="hero">{km(total.data)}</Label></Card>}
    </Screen>
  );
}
