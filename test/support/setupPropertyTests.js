import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 740, numRuns: 300 });
