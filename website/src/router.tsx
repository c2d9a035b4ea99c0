import { createBrowserRouter } from 'react-router';
import { LogbookLayout } from './layouts/LogbookLayout';
import { SiteLayout } from './layouts/SiteLayout';
import { CrashPage } from './pages/CrashPage';
import { MissingPage } from './pages/MissingPage';
import { ProgressPage } from './pages/ProgressPage';
import { TripsPage } from './pages/TripsPage';

// The API shares this origin. core/api/resources.ts lists the paths that it owns.
export const router = createBrowserRouter([
  {
    element: <SiteLayout />,
    children: [
      {
        element: <LogbookLayout />,
        errorElement: <CrashPage />,
        children: [
          { index: true, element: <ProgressPage /> },
          { path: 'history', element: <TripsPage /> },
        ],
      },
      { path: '*', element: <MissingPage /> },
    ],
  },
]);
