import { SKIP_REASONS, type Reading } from '@logbook/core/distance/Odometer';
import { formatWhole } from '@logbook/core/format';
import { Facts, Section } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';

/** How the distance rule dealt with a trip's fixes. */
export function RecordingFacts({ reading: { used, skipped, bridgedGaps } }: { reading: Reading }) {
  const { t, language } = useTexts();
  const count = (value: number) => formatWhole(value, language);
  const reasons = SKIP_REASONS.filter((reason) => skipped[reason] > 0);
  return (
    <Section title={t('history.detail.recording')}>
      <Facts
        facts={[
          { label: t('history.detail.used'), value: count(used) },
          {
            label: t('history.detail.skipped'),
            value: count(reasons.reduce((sum, reason) => sum + skipped[reason], 0)),
          },
          ...reasons.map((reason) => ({
            label: t(`history.skipReason.${reason}`),
            value: count(skipped[reason]),
            nested: true,
          })),
          { label: t('history.detail.gaps'), value: count(bridgedGaps) },
        ]}
      />
    </Section>
  );
}
