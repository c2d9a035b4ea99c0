import { EditRouteScreen } from '@/components/ownRoute/EditRouteScreen';
import { WithOwnRoute } from '@/components/ownRoute/WithOwnRoute';
import { useTexts } from '@/contexts/TextsContext';

export default function EditRoute() {
  const { t } = useTexts();
  return <WithOwnRoute title={t('ownRoutes.editTitle')} screen={EditRouteScreen} />;
}
