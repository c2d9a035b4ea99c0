import { MOCK_EXAM_ID } from '@logbook/core/model/examRoute';
import { useLocalSearchParams } from 'expo-router';
import { SummaryScreen } from '@/components/drive/SummaryScreen';
import { MockExamStartScreen } from '@/components/practice/MockExam';
import { OtherTripScreen } from '@/components/practice/OtherTripScreen';
import { PracticeScreen } from '@/components/practice/PracticeScreen';
import { PracticeStartScreen } from '@/components/practice/PracticeStartScreen';
import { useShownTrip } from '@/hooks/useOpenTrip';

export default function RoutePractice() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const view = useShownTrip();
  if (!view)
    return id === MOCK_EXAM_ID ? <MockExamStartScreen /> : <PracticeStartScreen routeId={id} />;
  if (view.recording.examRouteId !== id) return <OtherTripScreen />;
  return view.recording.end ? <SummaryScreen view={view} /> : <PracticeScreen view={view} />;
}
