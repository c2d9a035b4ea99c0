import { Redirect } from 'expo-router';

/** A phone records real drives only. */
export const ReplayScreen = () => <Redirect href="/drive" />;
