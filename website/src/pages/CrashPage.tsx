import { LoadFailure } from '../components/LoadFailure';

/** The usual cause is a script that did not arrive, which only a reload fetches again. */
export const CrashPage = () => <LoadFailure onRetry={() => location.reload()} />;
