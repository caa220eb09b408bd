// The page's security policy forbids eval, which zod would otherwise try.
// Setting its global instead of calling z.config keeps zod out of the start.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });
