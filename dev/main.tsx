import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { browserPlatform } from './platform/browserPlatform';

createRoot(document.getElementById('root')!).render(<App platform={browserPlatform} />);
