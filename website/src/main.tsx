import '@fontsource-variable/inter/wght.css';
import 'virtual:tokens.css';
import './styles/globals.css';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router';
import { TextsProvider } from './contexts/TextsContext';
import { router } from './router';

const root = document.getElementById('root');
if (!root) throw new Error('index.html has no #root');

// Without a connection the error page says so, where the default would wait in silence.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

createRoot(root).render(
  <QueryClientProvider client={queryClient}>
    <TextsProvider>
      <RouterProvider router={router} />
    </TextsProvider>
  </QueryClientProvider>,
);
