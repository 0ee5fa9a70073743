// Points this Jest worker at the emulators that `npm test` started for it.
const emulators = JSON.parse(process.env.EMULATORS_BY_WORKER ?? "[]");
Object.assign(process.env, emulators[Number(process.env.JEST_WORKER_ID) - 1]);
