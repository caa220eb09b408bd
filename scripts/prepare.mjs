// To install from a git URL, npm runs `prepare` and not `prepack`. It also runs
// `prepare` after every install in a checkout, which needs no build.
import { realpathSync } from 'node:fs';
import { sep } from 'node:path';
import { ROOT } from './run.mjs';

const calledFrom = realpathSync(process.env.INIT_CWD ?? ROOT) + sep;
if (!calledFrom.startsWith(ROOT + sep)) await import('./build.mjs');
