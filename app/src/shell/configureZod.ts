import * as z from 'zod';

// The page's policy forbids `eval`, and zod would try it as soon as the first schema is built.
z.config({ jitless: true });
