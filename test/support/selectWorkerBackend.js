// Points this Jest worker at its own backend. test/run.js lists the variables of each.
const environments = JSON.parse(process.env.TEST_BACKEND_ENVIRONMENTS ?? '[]');
const workerIndex = Number(process.env.JEST_WORKER_ID) - 1;

Object.assign(process.env, environments[workerIndex % environments.length]);
