import * as z from 'zod';

// Zod otherwise probes for `eval` when it creates a schema, which violates the content security policy.
z.config({ jitless: true });
