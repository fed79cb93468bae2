import './configureZod';
import { adminConfigSchema } from '@fresh-sheet/domain/moderation/adminConfig';
import { renderAdminView } from './renderAdminView';
import { createServices } from './services';

try {
  const response = await fetch('config.json');
  renderAdminView(createServices(adminConfigSchema.parse(await response.json())));
} catch (error) {
  document.body.textContent = "We couldn't reach Fresh Sheet. Reload the page to try again.";
  throw error;
}
