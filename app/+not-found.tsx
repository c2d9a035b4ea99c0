import { useRouter } from 'expo-router';
import { FailureScreen } from '@/components/shell/FailureScreen';

export default function NotFound() {
  const router = useRouter();
  return (
    <FailureScreen
      first
      title="common.notFound.title"
      text="common.notFound.body"
      action="common.toHome"
      onAction={() => router.dismissTo('/')}
    />
  );
}
