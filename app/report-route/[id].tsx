import { ReportRouteScreen } from '@/components/ownRoute/ReportRouteScreen';
import { WithOwnRoute } from '@/components/ownRoute/WithOwnRoute';
import { useTexts } from '@/contexts/TextsContext';

export default function ReportRoute() {
  const { t } = useTexts();
  return <WithOwnRoute title={t('ownRoutes.report.action')} screen={ReportRouteScreen} />;
}
