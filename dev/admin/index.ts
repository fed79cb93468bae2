import { renderAdminView } from '@fresh-sheet/admin/renderAdminView';
import { createServices } from '@fresh-sheet/admin/services';
import { connectToEmulators } from '../stack/connectToEmulators';
import { FIREBASE_OPTIONS, getStackAddress } from '../stack/stackAddress';

const address = getStackAddress(Number(document.documentElement.dataset.portOffset));
const services = createServices({
  ...FIREBASE_OPTIONS,
  functionsBaseUrl: address.functionsBaseUrl,
});

connectToEmulators(services, address);
renderAdminView(services);
