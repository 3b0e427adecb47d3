import { configureGlobal } from 'fast-check'

configureGlobal({ seed: 20270106, numRuns: 200 })
