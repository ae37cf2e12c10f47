import './withoutEval';
import '../web/styles.css';
import '../src/i18n';
import { createRoot } from 'react-dom/client';
import { AdminApp } from './AdminApp';

const root = document.getElementById('root');
if (!root) throw new Error('The page has no #root');
createRoot(root).render(<AdminApp />);
