import { useRouter } from 'expo-router';

/** One screen back, or to Home where a link or a reload opened this screen directly. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
