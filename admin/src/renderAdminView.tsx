import '@fontsource-variable/inter/index.css';
import './styles/base.css';
import './styles/layout.css';
import './styles/controls.css';
import './styles/surfaces.css';
import { THEME_CSS } from '@fresh-sheet/domain/theme/themeCss';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { HashRouter } from 'react-router';
import { App } from './App';
import { ToastProvider } from './components/ui/ToastProvider';
import { type AdminServices, ServicesContext } from './services';

/** A constructed style sheet, unlike a style element, is allowed by the content security policy. */
function applyTheme(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(THEME_CSS);
  document.adoptedStyleSheets = [styleSheet];
}

export function renderAdminView(services: AdminServices): void {
  // By default an action taken offline would wait, and run unannounced after reconnecting.
  const requestOptions = { networkMode: 'always', retry: false } as const;
  const queryClient = new QueryClient({
    defaultOptions: { queries: requestOptions, mutations: requestOptions },
  });

  applyTheme();
  createRoot(document.body.appendChild(document.createElement('div'))).render(
    <StrictMode>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <ToastProvider>
            <HashRouter>
              <App />
            </HashRouter>
          </ToastProvider>
        </QueryClientProvider>
      </ServicesContext>
    </StrictMode>,
  );
}
