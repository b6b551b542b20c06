import '../global.css';
import './preview.css';
import { createRoot } from 'react-dom/client';
import App from '../src/App';
import { emulatePhoneBehaviour } from './emulatePhoneBehaviour';
import PhoneFrame from './panel/PhoneFrame';
import { createPreviewServices } from './services/createPreviewServices';

emulatePhoneBehaviour();

createRoot(document.getElementById('root')!).render(
  <PhoneFrame>
    <App services={createPreviewServices()} />
  </PhoneFrame>,
);
