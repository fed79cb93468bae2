import { z } from 'zod';

// The page's content security policy forbids `new Function`, which zod would otherwise try.
z.config({ jitless: true });
