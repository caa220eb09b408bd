import { install } from './run.mjs';

install();
